import fc from 'fast-check';
import { displace, distanceM } from '../../geo';
import { byDistance, nearest, shortlist, type Candidate } from '../shortlist';

const RIDER = { lat: 52.09, lon: 5.12 };

const at = (km: number, name = `${km} km`, rest: Partial<Candidate> = {}): Candidate => ({
  ...displace(RIDER, 0, km * 1000),
  name,
  ...rest,
});

const names = (places: Candidate[]) => places.map(({ name }) => name);

test('of equal matches, the nearest comes first', () => {
  const roads = [202, 4.5, 6.4, 173].map((km) => at(km, 'Mill Road', { kind: 'road' }));
  expect(shortlist(roads, RIDER)).toEqual([roads[1], roads[2], roads[3], roads[0]]);
});

test('cafés named like a big city lead, and the city is still among the five', () => {
  const cafes = [6, 5, 4, 3, 2, 1].map((km) => at(km, `Café Paris ${km}`, { importance: 0.1 }));
  const found = shortlist([at(-420, 'Paris', { importance: 0.88 }), ...cafes], RIDER);
  expect(names(found)).toEqual([
    'Café Paris 1',
    'Café Paris 2',
    'Café Paris 3',
    'Café Paris 4',
    'Paris',
  ]);
});

test('beyond a day’s ride, and with no position, the server’s order stands', () => {
  expect(names(shortlist([at(3000), at(900), at(20)], RIDER))).toEqual([
    '20 km',
    '3000 km',
    '900 km',
  ]);
  expect(names(shortlist([at(9), at(2)]))).toEqual(['9 km', '2 km']);
});

test('the pieces of one road merge into the nearest, but two branches of a shop stay apart', () => {
  const pieces = [1.6, 1, 1.3].map((km) => at(km, 'Mill Road', { kind: 'road' }));
  const shops = [2, 2.2].map((km) => at(km, 'Mill Bakery', { kind: 'food' }));
  expect(shortlist([...pieces, ...shops], RIDER)).toEqual([pieces[1], ...shops]);
});

test('a nearby search keeps the five nearest, however famous the sixth', () => {
  const taps = [at(9, 'Famous', { importance: 0.9 }), ...[5, 4, 3, 2, 1].map((km) => at(km))];
  expect(names(nearest(taps, RIDER))).toEqual(['1 km', '2 km', '3 km', '4 km', '5 km']);
});

test('ordering agrees with the distances shown, anywhere on Earth', () => {
  const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({ lat: degrees(90), lon: degrees(180) });
  fc.assert(
    fc.property(point, fc.array(point), (from, points) => {
      const metres = byDistance(points, from).map((to) => Math.round(distanceM(from, to)));
      expect(metres).toEqual(
        points.map((to) => Math.round(distanceM(from, to))).sort((a, b) => a - b),
      );
    }),
    { seed: 6 },
  );
});
