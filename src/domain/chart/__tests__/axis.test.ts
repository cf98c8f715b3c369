import fc from 'fast-check';
import { clockStepS, roundAxis, widen } from '../axis';

test.each([
  [0, 32.4, [0, 10, 20, 30, 40]],
  [238, 354, [200, 250, 300, 350, 400]],
  [-428, -395, [-430, -420, -410, -400, -390]],
  [-4, 11, [-5, 0, 5, 10, 15]],
  [0, 0, [0, 1]],
])('%d to %d gets round ticks', (min, max, ticks) => {
  expect(roundAxis({ min, max }, 4).ticks).toEqual(ticks);
});

test('an axis holds its data in no more than the sections allowed', () => {
  const anyValue = fc
    .double({ min: -1e7, max: 1e7, noNaN: true })
    .map((value) => Math.round(value * 100) / 100);
  const holds = fc.property(
    anyValue,
    anyValue,
    fc.integer({ min: 2, max: 6 }),
    (a, b, sections) => {
      const { min, max, ticks } = roundAxis({ min: Math.min(a, b), max: Math.max(a, b) }, sections);
      expect(min <= Math.min(a, b) && max >= Math.max(a, b)).toBe(true);
      expect(String(ticks[1]! - ticks[0]!)).toMatch(/^[125]0*$/);
      expect(ticks.length).toBeLessThanOrEqual(sections + 1);
    },
  );
  fc.assert(holds, { seed: 4 });
});

test('a flat range is widened about its middle, but not into the sea', () => {
  expect(widen({ min: 100, max: 102 }, 16)).toEqual({ min: 93, max: 109 });
  expect(widen({ min: 1, max: 2 }, 16)).toEqual({ min: 0, max: 16 });
  expect(widen({ min: -3, max: -1 }, 16)).toEqual({ min: -10, max: 6 });
});

test('time steps are ones that a clock has', () => {
  expect([5, 50, 400, 2000, 9000].map(clockStepS)).toEqual([15, 60, 600, 3600, 18_000]);
});
