import { DOMParser, type Element } from '@xmldom/xmldom';
import fc from 'fast-check';
import { readAll } from './readAll';

const RUNS = { seed: 7, numRuns: 200 };

const joined = (...parts: fc.Arbitrary<string>[]) => fc.tuple(...parts).map((all) => all.join(''));
const some = (part: fc.Arbitrary<string>, maxLength = 3) =>
  fc.array(part, { maxLength }).map((all) => all.join(''));

// Each looks like somewhere to cut, and is not. `§` stands for the prefix.
const aside = some(
  fc.constantFrom(
    '\r\n  ',
    '<!-- </§trkseg><§trkpt lat="9" lon="9"/> -->',
    "<?note it's </§trk> ?>",
    '<§desc><![CDATA[</§trkpt> ]] <!-- ]]></§desc>',
    `<§link href='a/>"b' />`,
    '<§extensions><x:a><x:ele>9</x:ele></x:a></§extensions>',
  ),
  2,
);
const element = (name: string, content: fc.Arbitrary<string>) =>
  content.map((inner) => `<§${name}>${inner}</§${name}\n>`);
const words = fc.constantFrom('Col', ' ', '&amp;', '&#233;', '🚲', '<![CDATA[<b> &]]>', '<!-- -->');
const name = some(element('name', some(words, 5)), 1);
const degrees = fc.integer({ min: -9000, max: 9000 }).map((hundredths) => `${hundredths / 100}`);
const time = fc.nat().map((seconds) => new Date(seconds * 1000).toISOString());
const fields = joined(
  some(element('ele', degrees), 1),
  aside,
  some(element('time', time), 1),
  name,
);
const points = (tag: string) =>
  some(
    fc.tuple(degrees, degrees, fields, aside).map(([lat, lon, inner, after]) => {
      const start = `<§${tag} lon='${lon}'\tlat="${lat}"`;
      return (inner ? `${start}>${inner}</§${tag}>` : `${start}/>`) + after;
    }),
  );
const documents = fc
  .tuple(
    fc.constantFrom('', 'g:'),
    joined(
      aside,
      points('wpt'),
      some(element('rte', joined(name, points('rtept'))), 2),
      some(element('trk', joined(name, aside, some(element('trkseg', points('trkpt'))))), 2),
    ),
  )
  .map(([prefix, body]) =>
    `<?xml version="1.0"?><!-- <gpx> --><§gpx xmlns:g="g" xmlns:x="x">${body}</§gpx>`.replace(
      /§/g,
      prefix,
    ),
  );
const stepLengths = fc.array(fc.integer({ min: 1, max: 150 }), { minLength: 1 });

/** The same reading by another parser, over the whole document. */
function readByDom(text: string) {
  const root = new DOMParser().parseFromString(text, 'text/xml').documentElement!;
  const within = (parent: Element, tag: string) =>
    (Array.from(parent.childNodes) as Element[]).filter((child) => child.localName === tag);
  const textOf = (parent: Element, tag: string) => within(parent, tag)[0]?.textContent ?? '';
  const nameOf = (parent: Element) => textOf(parent, 'name').replace(/\s+/g, ' ').trim();
  const placeOf = (point: Element) => ({
    lat: Number(point.getAttribute('lat')),
    lon: Number(point.getAttribute('lon')),
  });

  const [tracks, routes, pins] = [within(root, 'trk'), within(root, 'rte'), within(root, 'wpt')];
  const segments = tracks.flatMap((track) => within(track, 'trkseg'));
  const { owners, lines } = [
    { owners: tracks, lines: segments.map((segment) => within(segment, 'trkpt')) },
    { owners: routes, lines: routes.map((route) => within(route, 'rtept')) },
  ].find((kind) => kind.lines.flat().length > 0) ?? { owners: [], lines: [pins] };
  return {
    name: owners.map(nameOf).find(Boolean) ?? '',
    waypoints: (owners.length > 0 ? pins.filter(nameOf) : []).map((pin) => ({
      name: nameOf(pin),
      ...placeOf(pin),
    })),
    points: lines
      .filter((line) => line.length > 0)
      .flatMap((line, segment) =>
        line.map((point) => ({
          ...placeOf(point),
          segment,
          altM: textOf(point, 'ele') ? Number(textOf(point, 'ele')) : null,
          epochMs: textOf(point, 'time') ? Date.parse(textOf(point, 'time')) : null,
        })),
      ),
  };
}

it('gives the answer of a whole-document parse, wherever the steps fall', () => {
  fc.assert(
    fc.property(documents, stepLengths, (text, lengths) => {
      const stepped = readAll(text, lengths);
      expect(stepped).toEqual(readAll(text));
      expect(stepped).toMatchObject(readByDom(text));
    }),
    RUNS,
  );
});

it('refuses a document that is cut short anywhere', () => {
  fc.assert(
    fc.property(documents, stepLengths, fc.nat(), (text, lengths, cut) => {
      expect(() => readAll(text.slice(0, cut % text.length), lengths)).toThrow();
    }),
    RUNS,
  );
});

it('judges a damaged document the same in steps as whole', () => {
  const outcomeOf = (text: string, lengths?: number[]) => {
    try {
      return readAll(text, lengths);
    } catch {
      return 'refused';
    }
  };
  const damage = fc.constantFrom('', '<', '>', '&', '"', '/', 'x');
  fc.assert(
    fc.property(documents, stepLengths, fc.nat(), damage, (sound, lengths, where, wrong) => {
      const index = where % sound.length;
      const text = sound.slice(0, index) + wrong + sound.slice(index + 1);
      expect(outcomeOf(text, lengths)).toEqual(outcomeOf(text));
    }),
    RUNS,
  );
});
