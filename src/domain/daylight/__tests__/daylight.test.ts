import fc from 'fast-check';
import { getPosition, getTimes } from 'suncalc';
import { daylightAt } from '../daylight';

const TROMSO = { lat: 69.65, lon: 18.96 };
const UTRECHT = { lat: 52.09, lon: 5.12 };

test('Tromsø has day at midnight in midsummer, and night at noon in midwinter', () => {
  const at = (instant: string) => daylightAt(TROMSO, Date.parse(instant));
  expect(at('2027-06-21T22:45Z')).toEqual({ isDay: true, changeEpochMs: null });
  expect(at('2027-12-21T10:45Z')).toEqual({ isDay: false, changeEpochMs: null });
});

test('day ends at the very instant of sunset, and the next change is tomorrow’s sunrise', () => {
  const timesOn = (day: string) => getTimes(new Date(`${day}T12:00Z`), UTRECHT.lat, UTRECHT.lon);
  const sunsetMs = Number(timesOn('2027-05-12').sunset);
  const sunriseMs = Number(timesOn('2027-05-13').sunrise);
  expect(daylightAt(UTRECHT, sunsetMs - 1)).toEqual({ isDay: true, changeEpochMs: sunsetMs });
  expect(daylightAt(UTRECHT, sunsetMs)).toEqual({ isDay: false, changeEpochMs: sunriseMs });
});

test('anywhere on Earth it is day while the sun is up, and it changes when promised', () => {
  const degrees = (limit: number) =>
    fc.noBias(fc.integer({ min: -limit * 10, max: limit * 10 })).map((tenths) => tenths / 10);
  const minutes = fc.noBias(fc.nat(366 * 1440));
  const agrees = fc.property(degrees(85), degrees(180), minutes, (lat, lon, minute) => {
    const epochMs = Date.UTC(2027, 0, 1, 0, minute);
    const { isDay, changeEpochMs } = daylightAt({ lat, lon }, epochMs);
    // With refraction, the sun's centre appears 0.35° down when its rim touches the horizon.
    const rimDeg = getPosition(new Date(epochMs), lat, lon).altitude + 0.35;
    if (Math.abs(rimDeg) > 0.01) expect(isDay).toBe(rimDeg > 0);
    if (changeEpochMs !== null) expect(daylightAt({ lat, lon }, changeEpochMs).isDay).toBe(!isDay);
  });
  fc.assert(agrees, { seed: 8, numRuns: 400 });
});
