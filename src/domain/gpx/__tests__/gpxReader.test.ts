import { createGpxReader, MAX_WAYPOINTS } from '../gpxReader';
import { readAll } from './readAll';

const at = (tag: string, lat: number | string, inner = '') =>
  `<${tag} lat="${lat}" lon="5">${inner}</${tag}>`;
const track = (inner: string, name = '') => `<trk>${name}<trkseg>${inner}</trkseg></trk>`;
const named = (name: string) => `<name>${name}</name>`;
const read = (inner: string) => readAll(`<gpx>${inner}</gpx>`, [5000]);
const latitudes = (inner: string) => read(inner).points.map((point) => point.lat);
const pointWith = (inner: string) => read(track(at('trkpt', 1, inner))).points[0];

describe('the line', () => {
  const waypoint = at('wpt', 1, named('Café'));
  const route = `<rte>${at('rtept', 2)}</rte>`;
  const recording = track(at('trkpt', 3));

  it('comes from track points, else route points, else waypoints, in any order', () => {
    expect(latitudes(waypoint + route + recording)).toEqual([3]);
    expect(latitudes(recording + route + waypoint)).toEqual([3]);
    expect(latitudes(waypoint + route + track(''))).toEqual([2]);
    expect(latitudes(waypoint + track(at('trkpt', 'north')))).toEqual([1]);
  });

  it('has pins only for named waypoints beside it', () => {
    expect(read(waypoint + at('wpt', 4) + recording).waypoints).toEqual([
      { name: 'Café', lat: 1, lon: 5 },
    ]);
    expect(read(waypoint).waypoints).toEqual([]);
    expect(read(waypoint.repeat(600) + recording).waypoints).toHaveLength(MAX_WAYPOINTS);
  });

  it('numbers its segments across tracks, leaving out empty ones', () => {
    const { points } = read(track(at('trkpt', 1) + at('trkpt', 2)) + track('') + recording);
    expect(points.map((point) => point.segment)).toEqual([0, 0, 1]);
  });

  it.each(['', ' ', 'NaN', 'undefined', '90.1', '0x10', '1e999', '-'])(
    'skips a point at latitude "%s"',
    (lat) => expect(latitudes(track(at('trkpt', lat) + at('trkpt', ' 1e-7 ')))).toEqual([1e-7]),
  );

  it('takes nothing from extensions', () => {
    const extensions = `<extensions>${at('trkpt', 9)}<ele>9</ele></extensions>`;
    const { points } = read(extensions + `<rte>${at('rtept', 1, extensions)}</rte>`);
    expect(points).toMatchObject([{ lat: 1, altM: null }]);
  });
});

describe('a point', () => {
  it.each([
    ['2027-05-09T07:14:05Z', '07:14:05.000'],
    ['2027-05-09T07:14:05', '07:14:05.000'],
    ['\n 2027-05-09 07:14:05.5z ', '07:14:05.500'],
    ['2027-05-09T07:14:05.1234567Z', '07:14:05.123'],
    ['2027-05-09T12:44:05+05:30', '07:14:05.000'],
    ['2027-05-09T03:14-0400', '07:14:00.000'],
  ])('reads the time %j', (text, utc) => {
    expect(pointWith(`<time>${text}</time>`)?.epochMs).toBe(Date.parse(`2027-05-09T${utc}Z`));
  });

  it.each(['', 'noon', '09/05/2027', '2027-13-09T07:14:05Z', '0000-01-01T00:00:00Z'])(
    'is kept without the time %j',
    (text) => expect(pointWith(`<time>${text}</time>`)?.epochMs).toBeNull(),
  );

  it.each([
    ['0', 0],
    ['-412.5', -412.5],
    ['', null],
    ['-32768', null],
    ['1e25', null],
  ])('reads the elevation "%s"', (text, altM) => {
    expect(pointWith(`<ele>${text}</ele>`)?.altM).toBe(altM);
  });
});

describe('the name', () => {
  const title = `<metadata><author>${named('Ann')}</author>${named('Tour')}</metadata>`;
  const stage = (name: string) => track(at('trkpt', 1, named('Turn left')), name && named(name));

  it('is the track’s own, or the document’s when there are none or several', () => {
    expect(read(title + stage('Day 1')).name).toBe('Day 1');
    expect(read(title + stage('')).name).toBe('Tour');
    expect(read(title + stage('Day 1') + stage('Day 2')).name).toBe('Tour');
    expect(read(stage('')).name).toBe('');
  });

  it.each([
    ['007', '007'],
    ['Caf&#233; &#x1F6B2; &amp;lt;', 'Café 🚲 &lt;'],
    ['Up <![CDATA[&amp; <down>]]>\n  again', 'Up &amp; <down> again'],
  ])('%j stays text', (written, name) => expect(read(stage(written)).name).toBe(name));
});

describe('a document', () => {
  const body = track(at('trkpt', 1));

  it.each([
    ['nothing', ''],
    ['plain text', 'lat,lon'],
    ['another format', `<kml>${body}</kml>`],
    ['two roots', `<gpx>${body}</gpx><gpx/>`],
    ['text after the root', `<gpx>${body}</gpx>x`],
    ['a stray end tag', `<gpx>${body}</gpx></gpx>`],
    ['a bare ampersand', `<gpx>${named('A & B')}${body}</gpx>`],
    ['a block of NUL', `<gpx>${'\0'.repeat(512)}${body}</gpx>`],
    ['crossed tags', `<gpx><a><b></a></b>${body}</gpx>`],
    ['an unquoted attribute', '<gpx><wpt lat=1 lon=2 /></gpx>'],
    [
      'broken extensions',
      `<gpx>${track(at('trkpt', 1, '<extensions><a></b></extensions>'))}</gpx>`,
    ],
  ])('is refused for holding %s', (_, text) => {
    expect(() => readAll(text)).toThrow();
    expect(() => readAll(text, [1])).toThrow();
  });

  it.each([
    ['entity declarations', `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>${body.repeat(1000)}`],
    ['absurd nesting', `<gpx>${'<a>'.repeat(100)}`],
    ['an endless tag', `<gpx><${'a'.repeat(50_000)}`],
  ])('is refused for %s long before its end', (_, beginning) => {
    expect(() => createGpxReader().read(beginning)).toThrow();
  });

  it.each([
    ['a comment', `<!--${body.repeat(5000)}-->`],
    ['CDATA', `<desc><![CDATA[${'<p>]'.repeat(50_000)}]]></desc>`],
    ['text', `<desc>${'a&amp;'.repeat(50_000)}</desc>`],
  ])('is read past %s of any length', (_, bulk) => expect(latitudes(bulk + body)).toEqual([1]));

  it('may begin with blank lines, a style sheet and a plain DOCTYPE', () => {
    const prologue = `\n<?xml version="1.0"?><?xml-stylesheet href="a"?>\n<!DOCTYPE gpx>\n`;
    expect(readAll(`${prologue}<gpx>${body}</gpx>\n`).points).toHaveLength(1);
  });
});
