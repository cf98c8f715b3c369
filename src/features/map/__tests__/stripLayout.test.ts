import { stripLayout } from '../stripLayout';

const EARLY = { speed: '9.1', distance: '0.32', elevation: '98' };
const LATER = { speed: '24.6', distance: '18.42', elevation: '312' };
const EPIC = { speed: '104.6', distance: '1,218.42', elevation: '14,312' };

test('the figures grow with the main font, and speed takes over once a row is full', () => {
  const layouts = [12, 24, 34, 50, 72].map((pt) => stripLayout(LATER, pt, 340));
  const sizes = layouts.map(({ speedPt }) => speedPt);
  expect(sizes).toEqual([...new Set(sizes)].sort((a, b) => a - b));
  expect(layouts.map(({ isStacked }) => isStacked)).toEqual([false, false, false, true, true]);
});

test('the size holds still through a usual ride, and shrinks for an unusual one', () => {
  const usual = stripLayout(LATER, 34, 270);
  expect(stripLayout(EARLY, 34, 270)).toEqual(usual);
  expect(stripLayout(EPIC, 34, 270).speedPt).toBeLessThan(usual.speedPt);
});
