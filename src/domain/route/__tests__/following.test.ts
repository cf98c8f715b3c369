import fc from 'fast-check';
import { displace } from '../../geo';
import type { RidePhase } from '../../ride/types';
import { progressOf, startFollowing, stepFollowing } from '../following';
import type { RouteLine } from '../routeLine';
import { cornersOf, lineOf, ORIGIN, through, type Spot } from './sketch';

const STRAIGHT = '0,0 0,1000 0,2000 0,3000';
const LOOP = '0,0 0,2500 2500,2500 2500,0 10,0';
const OUT_AND_BACK = '0,0 0,3000 0,0';

/** A rider who gives a fix a second. */
function riderOn(line: RouteLine, { origin = ORIGIN, riddenM = 0 } = {}) {
  let following = startFollowing(riddenM);
  let epochMs = 0;
  const rider = {
    alerts: 0,
    phase: 'recording' as RidePhase,
    accuracyM: 5,
    progress: () => progressOf(line, following),
    leftKm: () => Math.round(rider.progress().leftM / 100) / 10,
    at(spot: Spot) {
      const position = {
        ...displace(origin, ...spot),
        accuracyM: rider.accuracyM,
        headingDeg: null,
        isStale: false,
      };
      const wasOff = following.stage === 'off';
      following = stepFollowing(line, following, {
        position,
        phase: rider.phase,
        epochMs: (epochMs += 1000),
      });
      if (following.stage === 'off' && !wasOff) rider.alerts += 1;
    },
    ride: (sketch: string) => through(cornersOf(sketch), 5).forEach(rider.at),
    stand: (spot: Spot, seconds: number) => Array(seconds).fill(spot).forEach(rider.at),
  };
  return rider;
}

describe.each([4, 5000])('on a route with points up to %d m apart', (stepM) => {
  const follow = (sketch: string, options: Parameters<typeof riderOn>[1] = {}) =>
    riderOn(
      lineOf(
        sketch.split(' | ').map((part) => through(cornersOf(part), stepM)),
        options.origin,
      ),
      options,
    );

  describe('the distance left', () => {
    test('is the whole of a loop for a rider who starts nearer its end', () => {
      const rider = follow(LOOP);
      rider.stand([12, 0], 20);
      expect(rider.leftKm()).toBe(10);
      rider.ride('0,0 0,2500 2500,2500 2500,0 500,0');
      expect(rider.leftKm()).toBe(0.5);
      rider.ride('500,0 10,0');
      expect(rider.progress()).toMatchObject({ leftM: 0, isFinished: true });
    });

    test('is the whole of a loop for a rider who came to its start along its last kilometre', () => {
      const rider = follow(LOOP);
      rider.ride('1000,0 0,0 0,400');
      expect([rider.leftKm(), rider.alerts]).toEqual([9.6, 0]);
    });

    test('is the whole of a loop from a car park on its last stretch', () => {
      const rider = follow(LOOP);
      rider.ride('200,0 15,0');
      expect(rider.leftKm()).toBe(10);
      rider.ride('15,0 0,0 0,400');
      expect([rider.leftKm(), rider.alerts]).toEqual([9.6, 0]);
    });

    test.each([
      ['an out-and-back', OUT_AND_BACK],
      ['a figure of eight', '0,0 500,500 1000,0 500,-500 -500,500 -1000,0 -500,-500 0,0'],
      ['a loop on a stem', '0,0 0,800 400,1200 -400,1200 0,800 0,0'],
      ['hairpins', '0,0 300,10 0,20 300,30 0,40 300,50 300,500'],
      ['three laps', `${'0,0 0,400 400,400 400,0 '.repeat(3)}0,0`],
    ])('falls evenly all the way round %s', (_, sketch) => {
      const rider = follow(sketch);
      const spots = through(cornersOf(sketch), 5);
      const { points, lengthM } = lineOf([spots]);
      const errorsM = spots.map((spot, index) => {
        rider.at(spot);
        return Math.abs(rider.progress().leftM - (lengthM - points[index]!.alongM));
      });
      expect(Math.max(...errorsM)).toBeLessThan(35);
      expect([rider.progress().isFinished, rider.alerts]).toEqual([true, 0]);
    });

    test.each([
      ['outwards', '0,1200', 4.8],
      ['homewards', '0,800', 0.8],
    ])('goes by the direction of a rider who joins midway %s', (_, towards, leftKm) => {
      const rider = follow(OUT_AND_BACK);
      rider.ride(`500,1000 0,1000 ${towards}`);
      expect([rider.leftKm(), rider.alerts]).toEqual([leftKm, 0]);
    });

    test('switches to the way home when the rider turns back early', () => {
      const rider = follow(OUT_AND_BACK);
      rider.ride('0,0 0,1500 0,1300');
      expect(rider.leftKm()).toBe(1.3);
    });

    test('stays on the way out when the rider only goes back for a bottle', () => {
      const rider = follow(OUT_AND_BACK);
      rider.ride('0,0 0,1550 0,1500');
      expect(rider.leftKm()).toBe(4.5);
    });

    test('picks up where a short cut rejoins', () => {
      const rider = follow(LOOP);
      rider.ride('0,0 0,1000 2500,1000 2500,900');
      expect([rider.leftKm(), rider.alerts]).toEqual([3.4, 1]);
    });

    test('starts on the right leg for a ride that is already under way', () => {
      const rider = follow(OUT_AND_BACK, { riddenM: 5750 });
      rider.at([0, 200]);
      expect(rider.leftKm()).toBe(0.2);
    });

    test('counts down across the date line', () => {
      const rider = follow('-1000,0 1000,0', { origin: { lat: -16.8, lon: 180 } });
      rider.ride('-1000,0 300,0');
      expect([rider.leftKm(), rider.alerts]).toEqual([0.7, 0]);
    });
  });

  describe('the off-route alert', () => {
    test('comes once for 60 m off the line, clears on return, and can come again', () => {
      const rider = follow(STRAIGHT);
      rider.ride('0,0 0,500');
      rider.stand([60, 500], 10);
      expect(rider.progress().offRouteM).toBeCloseTo(60, 0);
      rider.ride('60,500 60,900 0,900');
      expect([rider.progress().offRouteM, rider.alerts]).toEqual([null, 1]);
      rider.ride('0,900 200,900');
      expect(rider.alerts).toBe(2);
    });

    test('comes once for a rider who weaves along the limit', () => {
      const rider = follow(STRAIGHT);
      rider.ride('0,0 0,200 55,300 35,500 55,700 35,900 55,1100');
      expect(rider.alerts).toBe(1);
    });

    test('comes for a wrong turn right at the start', () => {
      const rider = follow(LOOP);
      rider.ride('0,0 -150,0');
      expect([rider.leftKm(), rider.alerts]).toEqual([10, 1]);
    });

    test('comes for a rider who joined midway', () => {
      const rider = follow(STRAIGHT);
      rider.ride('300,1000 0,1000 0,1200 300,1200');
      expect(rider.alerts).toBe(1);
    });

    test('does not come for stray fixes, or for ones too vague to tell', () => {
      const rider = follow(STRAIGHT);
      for (let northM = 0; northM < 1000; northM += 100) {
        rider.ride(`0,${northM} 0,${northM + 95}`);
        rider.at([80, northM + 100]);
      }
      rider.accuracyM = 28;
      rider.stand([60, 1000], 30);
      expect(rider.alerts).toBe(0);
    });

    test('does not come on the way to the route, or for crossing it', () => {
      const rider = follow(STRAIGHT);
      rider.ride('-600,900 600,2100');
      expect(rider.alerts).toBe(0);
      expect(rider.progress().approachM).toBeCloseTo(600, -1);
    });

    test('waits while the ride is paused', () => {
      const rider = follow(STRAIGHT);
      rider.ride('0,0 0,500');
      rider.phase = 'paused';
      rider.ride('0,500 200,500');
      expect(rider.alerts).toBe(0);
      rider.phase = 'recording';
      rider.ride('200,500 300,500');
      expect(rider.alerts).toBe(1);
    });

    test('needs some following first when no ride is being recorded', () => {
      const rider = follow(STRAIGHT);
      rider.phase = 'idle';
      rider.ride('0,0 200,0');
      expect(rider.alerts).toBe(0);
      rider.ride('200,0 0,0 0,300 200,300');
      expect(rider.alerts).toBe(1);
    });

    test.each([
      ['along its first streets', '10,0 0,0 0,300 -400,300'],
      ['from just short of its end', '80,0 80,-400'],
    ])('does not come on the way home from a loop, %s', (_, wayHome) => {
      const rider = follow(LOOP);
      rider.ride(`0,0 0,2500 2500,2500 2500,0 ${wayHome}`);
      expect([rider.progress().isFinished, rider.alerts]).toEqual([true, 0]);
    });

    test('comes again on a second lap', () => {
      const rider = follow(LOOP);
      rider.ride(`${LOOP} 0,0 0,1000 -200,1000`);
      expect([rider.leftKm(), rider.alerts]).toEqual([9, 1]);
    });

    test('does not come in the gap between two segments, which adds no distance', () => {
      const rider = follow('0,0 0,1000 | 2000,1000 2000,3000');
      rider.ride('0,0 0,1000 1000,1500');
      expect(rider.leftKm()).toBe(2);
      rider.ride('1000,1500 2000,1000 2000,1500');
      expect([rider.leftKm(), rider.alerts]).toEqual([1.5, 0]);
    });

    test('comes where one segment runs straight into the next', () => {
      const rider = follow('0,0 0,1000 | 0,1010 0,3000');
      rider.ride('0,0 0,1000 300,1000');
      expect(rider.alerts).toBe(1);
    });
  });
});

test('a route of one point gives the distance to it', () => {
  const rider = riderOn(lineOf([[[0, 0]]]));
  rider.ride('0,0 0,500');
  expect([Math.round(rider.progress().approachM!), rider.alerts]).toEqual([500, 0]);
});

test('wandering GPS, in both the file and the ride, never puts the rider on another lap or leg', () => {
  const wander = (spots: Spot[], [a, b]: [number, number]) =>
    spots.map(([east, north], at): Spot => [
      east + 7 * Math.sin(at / a + b) + Math.sin(at * b),
      north + 7 * Math.cos(at / b + a) + Math.sin(at * a),
    ]);
  const anyWander = fc.tuple(fc.integer({ min: 10, max: 300 }), fc.integer({ min: 10, max: 300 }));
  const anySketch = fc.constantFrom(
    '0,0 0,1000 0,0 0,1000 0,0',
    `${'0,0 0,300 300,300 300,0 '.repeat(3)}0,0`,
  );
  const staysTrue = fc.property(anySketch, anyWander, anyWander, (sketch, inFile, inRide) => {
    const road = through(cornersOf(sketch), 6);
    const line = lineOf([wander(road, inFile)]);
    const rider = riderOn(line);
    const errorsM = wander(road, inRide).map((spot, index) => {
      rider.at(spot);
      return Math.abs(rider.progress().leftM - (line.lengthM - line.points[index]!.alongM));
    });
    expect(Math.max(...errorsM)).toBeLessThan(100);
    expect(rider.alerts).toBe(0);
  });
  fc.assert(staysTrue, { seed: 7, numRuns: 12 });
});
