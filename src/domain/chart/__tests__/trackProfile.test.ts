import { displace } from '../../geo';
import type { TrackPoint } from '../../track';
import { createProfileBuilder } from '../trackProfile';

const IMPORT = { source: 'imported', elapsedTimeS: 60, maxSpeedMs: 8 } as const;

function pointAt(northM: number, atS: number | null, more?: Partial<TrackPoint>): TrackPoint {
  const epochMs = atS === null ? null : atS * 1000;
  const place = displace({ lat: 52, lon: 5 }, 0, northM);
  return { ...place, segment: 0, altM: 100, speedMs: null, accuracyM: null, epochMs, ...more };
}

function profileOf(
  points: TrackPoint[],
  track: Parameters<typeof createProfileBuilder>[0] = IMPORT,
) {
  const builder = createProfileBuilder(track);
  points.forEach(builder.add);
  const { speed, elevation, elevationAlong } = builder.finish();
  return {
    speeds: speed.map(({ y }) => Math.round(y)),
    elevationAt: elevation.map(({ x }) => Math.round(x)),
    elevationAlong,
  };
}

it('charts the speeds that the rider saw on a recorded ride', () => {
  const points = [pointAt(0, 0, { speedMs: 0 }), pointAt(50, 10, { speedMs: 9 })];
  expect(profileOf(points, { ...IMPORT, source: 'recorded' })).toEqual({
    speeds: [0, 9],
    elevationAt: [0, 10],
    elevationAlong: 'time',
  });
});

it('works out an import’s speed within each segment', () => {
  const later = { segment: 1 };
  const points = [pointAt(0, 0), pointAt(50, 10), pointAt(900, 20, later), pointAt(930, 30, later)];
  expect(profileOf(points).speeds).toEqual([5, 5, 3, 3]);
});

it('keeps a jump in position within the track’s maximum speed', () => {
  expect(profileOf([pointAt(0, 0), pointAt(50, 10), pointAt(9000, 20)]).speeds).toEqual([5, 5, 8]);
});

it('puts elevation over distance when any point lacks a time', () => {
  expect(profileOf([pointAt(0, 0), pointAt(50, 10), pointAt(120, null)])).toEqual({
    speeds: [5, 5],
    elevationAt: [0, 50, 120],
    elevationAlong: 'distance',
  });
});

it('treats a route whose points all bear one time as untimed', () => {
  expect(profileOf([pointAt(0, 7), pointAt(50, 7)], { ...IMPORT, elapsedTimeS: 0 })).toEqual({
    speeds: [],
    elevationAt: [0, 50],
    elevationAlong: 'distance',
  });
});

it('does not let a wrong date stretch the time axis', () => {
  const points = [pointAt(0, 0), pointAt(50, 10), pointAt(100, 1e8), pointAt(150, 1e8 + 10)];
  expect(profileOf(points).elevationAt).toEqual([0, 10, 10, 20]);
});
