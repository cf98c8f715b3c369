import { newTrack } from '../../../domain/track';
import { withUnit } from '../../../lib/format';
import { summariseTrack } from '../trackSummary';

const ROUTE = newTrack({
  id: 'route',
  name: 'River loop',
  source: 'imported',
  state: 'saved',
  startedAt: new Date(2027, 4, 9, 9, 14).toISOString(),
  distanceM: 16_093.44,
  elevGainM: 304.8,
  pointCount: 2,
});

it('leads with a planned route’s distance and climb, in the rider’s units', () => {
  const { when, headline } = summariseTrack(ROUTE, true, 'imperial');
  expect(when).toBe('Imported Sun 9 May 2027');
  expect(headline.map(withUnit)).toEqual(['10.00 mi', '1,000 ft']);
});

it('shows a dash, never a zero, for what a file does not tell', () => {
  const { headline, details } = summariseTrack({ ...ROUTE, elevGainM: 0 }, false, 'metric');
  expect([...headline, ...details].map(({ value }) => value).join('')).toBe('16.09———————');
});

it('gives the time of the end only when it is on the day of the start', () => {
  const endingAt = (end: Date) =>
    summariseTrack({ ...ROUTE, elapsedTimeS: 60, endedAt: end.toISOString() }, true, 'metric').when;
  expect(endingAt(new Date(2027, 4, 9, 10, 22))).toBe('Sun 9 May 2027, 09:14 – 10:22');
  expect(endingAt(new Date(2027, 4, 11, 8, 0))).toBe('Sun 9 May 2027, 09:14');
});
