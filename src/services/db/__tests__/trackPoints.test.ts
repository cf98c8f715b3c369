import fc from 'fast-check';
import { connectTo, createDisk } from '../../../../dev/rig/sqlJs';
import type { TrackPoint } from '../../../domain/track';
import { newRideTrack } from '../../recorder/rideLog';
import { createDatabase } from '../database';
import { forEachPointPage, insertPoints, samplePoints } from '../trackPoints';
import { putTrack } from '../tracks';

const database = createDatabase(async () => connectTo(await createDisk()));

async function store(points: TrackPoint[]) {
  const track = { ...newRideTrack(new Date()), state: 'saved' as const, pointCount: points.length };
  await database.write(async (sql) => {
    await putTrack(sql, track);
    await insertPoints(sql, track.id, 0, points);
  });
  return track;
}

async function readBack(points: TrackPoint[]) {
  const read: TrackPoint[] = [];
  await forEachPointPage(database, await store(points), (page) => void read.push(...page));
  return read;
}

const numbered = (count: number) =>
  Array.from({ length: count }, (_, altM) => ({
    segment: 0,
    lat: 1,
    lon: 2,
    altM,
    speedMs: null,
    accuracyM: null,
    epochMs: null,
  }));

test('any point comes back as it was stored, to the millisecond', async () => {
  const decimal = (max: number) =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((n) => n / 1e7);
  const point = fc.record({
    segment: fc.nat(5),
    lat: decimal(90),
    lon: decimal(180),
    altM: fc.option(decimal(200)),
    speedMs: fc.option(decimal(30)),
    accuracyM: fc.option(decimal(30)),
    epochMs: fc.option(fc.integer({ min: -1e12, max: 4e12 })),
  });
  const roundTrips = fc.asyncProperty(fc.array(point, { maxLength: 30 }), async (points) => {
    expect(await readBack(points)).toEqual(points);
  });
  await fc.assert(roundTrips, { seed: 7 });
});

test('a track of several pages is walked once, in order', async () => {
  expect(await readBack(numbered(2500))).toEqual(numbered(2500));
});

test.each([
  [101, [0, 25, 50, 75, 100]],
  [2, [0, 1]],
  [1, [0]],
])('a sample of %i points is even and keeps both ends', async (count, expected) => {
  const track = await store(numbered(count));
  const sample = await database.read((sql) => samplePoints(sql, track, 5));
  expect(sample.map(({ altM }) => altM)).toEqual(expected);
});

test('an aborted walk reads no further page', async () => {
  const walk = new AbortController();
  const visit = jest.fn(() => walk.abort());
  await forEachPointPage(database, await store(numbered(2500)), visit, walk.signal);
  expect(visit).toHaveBeenCalledTimes(1);
});
