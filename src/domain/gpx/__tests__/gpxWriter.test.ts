import fc from 'fast-check';
import { MAX_TRACK_NAME_LENGTH, tidyName } from '../../names';
import type { TrackPoint } from '../../track';
import { createGpxWriter, type GpxForm } from '../gpxWriter';
import { readAll } from './readAll';

const RUNS = { seed: 7, numRuns: 200 };
const BARE = { lat: 52, lon: 5, segment: 0, altM: null, speedMs: null, accuracyM: null };

function write(points: Partial<TrackPoint>[], name = 'Loop', form: GpxForm = 'track') {
  const writer = createGpxWriter({ name, startedAt: '2027-05-09T07:14:00.000Z' }, form);
  const runs = points.map((point) => writer.write([{ ...BARE, epochMs: null, ...point }]));
  return [writer.opening, ...runs, writer.closing].join('');
}

it('writes escaped names, plain decimals and UTC, whatever the locale', () => {
  const epochMs = Date.parse('2027-05-09T09:14:00+02:00');
  const text = write([{ lon: -2e-7, altM: 1200.5, epochMs }], 'A & B');
  expect(text).toContain('<name>A &amp; B</name>');
  expect(text).toContain(
    '<trkpt lat="52" lon="-0.0000002"><ele>1200.5</ele><time>2027-05-09T07:14:00Z</time></trkpt>',
  );
});

it('keeps to the schema at the date line and at zero', () => {
  expect(write([{ lat: -1e-9, lon: 179.99999999, altM: 0 }])).toContain(
    '<trkpt lat="0" lon="-180"><ele>0</ele></trkpt>',
  );
});

it('writes numbered waypoints and no track in waypoint form', () => {
  const text = write([{}, { segment: 1 }], 'Loop', 'waypoints');
  expect(text).toContain('<wpt lat="52" lon="5"><name>2</name></wpt>');
  expect(text).not.toContain('<trk');
  expect(readAll(text)).toMatchObject({ name: 'Loop', points: { length: 2 } });
});

it('drops the characters that XML forbids', () => {
  expect(write([{}], 'a\0\x0B\uFFFE\uD83D b🚲')).toContain('<name>a b🚲</name>');
});

it('carries any name through an export and an import', () => {
  const markup = fc.constantFrom('&', '<', '>', '"', ']]>', '&amp;', '&#65;', '</name>', '<!--');
  const unit = fc.oneof(markup, fc.string({ unit: 'grapheme', maxLength: 3 }));
  fc.assert(
    fc.property(
      fc.string({ unit }).map((text) => tidyName(text, MAX_TRACK_NAME_LENGTH)),
      (name) => {
        expect(readAll(write([{}], name)).name).toBe(name);
      },
    ),
    RUNS,
  );
});

it('carries every point and segment through an export and an import', () => {
  const rounded = (limit: number, scale: number) =>
    fc.integer({ min: -limit * scale, max: limit * scale - 1 }).map((whole) => whole / scale);
  const point = fc.record({
    lat: rounded(90, 1e7),
    lon: rounded(180, 1e7),
    altM: fc.option(fc.integer({ min: -500_00, max: 9000_00 }).map((cm) => cm / 100)),
    epochMs: fc.option(fc.integer({ min: 0, max: 4e12 })),
  });
  fc.assert(
    fc.property(fc.array(fc.array(point, { minLength: 1 }), { maxLength: 4 }), (lines) => {
      const points = lines.flatMap((line, segment) => line.map((each) => ({ ...each, segment })));
      expect(readAll(write(points)).points).toMatchObject(points);
    }),
    RUNS,
  );
});
