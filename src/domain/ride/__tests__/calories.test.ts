import { inTimeZone } from '../../../../dev/rig/timeZone';
import { burnsOf } from '../calories';
import { createRide, startRide } from '../ride';
import { later, play, road, RULES, START_MS } from './riding';

function rideAt20(startIso: string, seconds: number) {
  const startMs = Date.parse(startIso);
  const fixes = road([[seconds, 20]], [7]).map(later((startMs - START_MS) / 1000));
  const { burns, totals } = play(fixes, { from: startRide(createRide(), startMs) });
  const kcalByHour: Record<string, number> = {};
  for (const { hourStart, kcal } of burns)
    kcalByHour[hourStart] = (kcalByHour[hourStart] ?? 0) + kcal;
  return { kcalByHour, totals };
}

test.each([
  [70, 294],
  [100, 420],
])('%i kg for 30 minutes at 20 km/h burns %i kcal', (weightKg, kcal) => {
  expect(
    play(road([[1800, 20]]), { rules: { ...RULES, weightKg } }).totals.caloriesKcal,
  ).toBeCloseTo(kcal);
});

test.each([
  [3, 4],
  [15.9, 4],
  [16, 6],
  [18.9, 6],
  [19, 8],
  [21.9, 8],
  [22, 10],
  [25, 10],
  [25.1, 12],
])('%f km/h is %i MET', (kmh, met) => {
  const [burn] = burnsOf({ movingS: 60, coveredM: (60 * kmh) / 3.6 }, START_MS + 60_000, 200);
  expect(burn?.kcal).toBeCloseTo(met * 3.5);
});

test('ten past midnight on New Year in Paris belongs to the first hour of January', () =>
  inTimeZone('Europe/Paris', () => {
    expect(Object.keys(rideAt20('2024-12-31T23:10Z', 600).kcalByHour)).toEqual([
      '2024-12-31T23:00:00.000Z',
    ]);
  }));

test('the hour that repeats when summer time ends in Berlin makes two records', () =>
  inTimeZone('Europe/Berlin', () => {
    const { kcalByHour, totals } = rideAt20('2026-10-25T00:30Z', 3600);
    expect(totals.elapsedTimeS).toBe(3600);
    expect(kcalByHour).toEqual({
      '2026-10-25T00:00:00.000Z': expect.closeTo(294),
      '2026-10-25T01:00:00.000Z': expect.closeTo(294),
    });
  }));

test('hours in Kathmandu begin at a quarter past in UTC', () =>
  inTimeZone('Asia/Kathmandu', () => {
    expect(rideAt20('2027-03-01T06:10Z', 900).kcalByHour).toEqual({
      '2027-03-01T05:15:00.000Z': expect.closeTo(49),
      '2027-03-01T06:15:00.000Z': expect.closeTo(98),
    });
  }));

test('the half-hour shift on Lord Howe Island begins an hour', () =>
  inTimeZone('Australia/Lord_Howe', () => {
    expect(rideAt20('2026-10-03T15:20Z', 3000).kcalByHour).toEqual({
      '2026-10-03T14:30:00.000Z': expect.closeTo(98),
      '2026-10-03T15:30:00.000Z': expect.closeTo(294),
      '2026-10-03T16:00:00.000Z': expect.closeTo(98),
    });
  }));
