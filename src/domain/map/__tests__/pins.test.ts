import { displace } from '../../geo';
import { project } from '../camera';
import { isInFrame } from '../frame';
import { MAX_COMMON_PINS, pinsInFrame, routePins, type Pin } from '../pins';

const HERE = { lat: 52.09, lon: 5.12 };

const frameAt = (zoom: number, at = HERE) => ({
  width: 390,
  height: 600,
  camera: { ...at, zoom, headingDeg: 0 },
});

const pin = (name: string, eastM: number, northM: number, kind: Pin['kind'] = 'poi'): Pin => ({
  ...displace(HERE, eastM, northM),
  id: name,
  name,
  kind,
});

const crowd = Array.from({ length: 2000 }, (_, n) =>
  pin(`POI ${n}`, ((n % 40) - 20) * 250, (Math.floor(n / 40) - 25) * 250),
);

test('of 2,000 POIs, exactly those in the frame are drawn', () => {
  const frame = frameAt(16);
  const inside = crowd.filter((poi) => isInFrame(frame, project(frame.camera, poi)));
  expect(inside).toHaveLength(9);
  expect(pinsInFrame(crowd, frame)).toEqual(inside.map((poi) => ({ ...poi, showsName: true })));
});

test.each([14, 12, 11, 8, 2])('at zoom %d a crowd is thinned, and the target is kept', (zoom) => {
  const shown = pinsInFrame([...crowd, pin('Bridge', 10, 10, 'target')], frameAt(zoom));
  expect(shown.length).toBeGreaterThan(1);
  expect(shown.length).toBeLessThanOrEqual(MAX_COMMON_PINS + 1);
  expect(shown[0]).toMatchObject({ name: 'Bridge', showsName: true });
});

test('thinning a crowd never loses a POI that stands alone', () => {
  const shown = pinsInFrame([...crowd, pin('Hut', 0, 24_000)], frameAt(10));
  expect(shown.map(({ name }) => name)).toContain('Hut');
});

test('names that would collide give way, and the ends of a route have none', () => {
  const ends = routePins([[HERE, displace(HERE, 0, 100)]]);
  const shown = pinsInFrame(
    [...ends, pin('Café', 0, 0), pin('Bakery', 40, 0), pin('Mill', 0, 200)],
    frameAt(16),
  );
  expect(shown).toHaveLength(5);
  expect(shown.filter(({ showsName }) => showsName).map(({ name }) => name)).toEqual([
    'Café',
    'Mill',
  ]);
});

test('a pin just over the date line is in view', () => {
  const across: Pin = { id: 'a', kind: 'poi', name: 'Across', lat: -16.8, lon: -179.999 };
  expect(pinsInFrame([across], frameAt(16, { lat: -16.8, lon: 179.999 }))).toHaveLength(1);
});
