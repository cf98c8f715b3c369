import { readRecording } from '../readRecording';
import { replayRecording } from '../replayRecording';

const HEADER = 'time,lat,lon,altM,speedMs,accuracyM,segment';

/** Northwards at 5 m/s. */
function row(second: number, segment = 0, stampS = second) {
  return `${new Date(1.8e12 + stampS * 1000).toISOString()},${(second * 5) / 111_319.5},8,100,5,5,${segment}`;
}

const seconds = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

const replay = (rows: string[]) => replayRecording(readRecording([HEADER, ...rows].join('\n')));

test('an empty cell is a missing value, an empty accuracy is 5 m, and other columns are ignored', () => {
  expect(
    readRecording(`${HEADER},note\r\n2027-01-02T03:04:05.678Z,-1.5,-2e-7,,,,3,x\r\n\r\n`),
  ).toEqual([
    {
      epochMs: Date.UTC(2027, 0, 2, 3, 4, 5, 678),
      lat: -1.5,
      lon: -2e-7,
      altM: null,
      speedMs: null,
      accuracyM: 5,
      courseDeg: null,
      segment: 3,
    },
  ]);
});

test('a file that is no recording is refused with the reason', () => {
  expect(() => readRecording('<gpx/>')).toThrow('no column for time, lat, lon');
  expect(() => readRecording(`${HEADER}\n${row(0)}\nnoon,1,2,,,,0`)).toThrow('Row 2');
});

test('a change of segment is a pause, and the trace has a row for each fix', () => {
  const result = replay([
    ...seconds(0, 100).map((s) => row(s)),
    ...seconds(500, 600).map((s) => row(s, 1)),
  ]);
  expect(result).toMatchObject({
    distanceM: expect.closeTo(1000, -1),
    movingTimeS: 200,
    elapsedTimeS: 200,
  });
  expect(result.trace).toEqual(Array(202).fill([5, 'flat', 'flat']));
});

test('rows that are repeated or wildly stamped are neither counted nor fatal', () => {
  const rows = [...seconds(0, 60), ...seconds(0, 200)].map((s) => row(s, 0, s === 100 ? 1e9 : s));
  expect(replay(rows)).toMatchObject({ distanceM: expect.closeTo(1000, -1), movingTimeS: 200 });
});

test('a recording with no rows is an empty ride', () => {
  expect(replay([])).toMatchObject({ distanceM: 0, trace: [] });
});
