import fc from 'fast-check';
import { displace } from '../../geo';
import { distanceToLineM, passesNear } from '../nearby';
import { cornersOf, lineOf, ORIGIN, through, type Spot } from './sketch';

const anySpot = fc.tuple(fc.integer({ min: -400, max: 400 }), fc.integer({ min: -400, max: 400 }));
const anyRoute = fc.array(fc.array(anySpot, { minLength: 1, maxLength: 8 }), {
  minLength: 1,
  maxLength: 3,
});

function nearestByTryingEveryMetre(route: Spot[][], [east, north]: Spot) {
  const spots = route.flatMap((corners) => through(corners, 1));
  return Math.min(...spots.map((spot) => Math.hypot(spot[0] - east, spot[1] - north)));
}

test('the search finds the distance that trying every metre finds', () => {
  const agrees = fc.property(
    anyRoute,
    anySpot,
    fc.constantFrom(3, 25, 2000),
    (route, spot, stepM) => {
      const line = lineOf(route.map((corners) => through(corners, stepM)));
      const trueM = nearestByTryingEveryMetre(route, spot);
      const foundM = distanceToLineM(line, displace(ORIGIN, ...spot));
      expect(Math.abs(foundM - trueM)).toBeLessThan(5 + 0.02 * trueM);
    },
  );
  fc.assert(agrees, { seed: 7 });
});

test.each([5, 2000])('a road used twice has two passes, with points %d m apart', (stepM) => {
  const line = lineOf([through(cornersOf('0,0 0,1000 0,0'), stepM)]);
  const passes = passesNear(line, displace(ORIGIN, 10, 300), 45, 0);
  expect(passes.map(({ alongM, awayM }) => [Math.round(alongM), Math.round(awayM)])).toEqual([
    [300, 10],
    [1700, 10],
  ]);
});

test('on a route of 500 laps, only the next few are looked at', () => {
  const line = lineOf([
    Array.from({ length: 500 }, () => cornersOf('0,0 0,250 250,250 250,0')).flat(),
  ]);
  const passes = passesNear(line, displace(ORIGIN, 0, 100), 45, 299_900);
  expect(passes.map(({ alongM }) => Math.floor(alongM / 1000))).toEqual([
    300, 301, 302, 303, 304, 305, 306, 307,
  ]);
});
