import fc from 'fast-check';
import { displace } from '../../geo';
import { between, fitCamera, project, unproject, zoomedAbout } from '../camera';
import { boxOfBounds } from '../world';

const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyCamera = fc.record({
  lat: within(-70, 70),
  lon: within(-180, 180),
  zoom: within(8, 18),
  headingDeg: within(-720, 720),
});
const anyPoint = fc.record({ x: within(-400, 400), y: within(-400, 400) });

test('the scale is Google’s: 2.389 m a dp at zoom 16 on the equator', () => {
  const camera = { lat: 0, lon: 0, zoom: 16, headingDeg: 0 };
  const { x, y } = project(camera, displace(camera, 238.9, 238.9));
  expect([x, y]).toEqual([expect.closeTo(100, 1), expect.closeTo(-100, 1)]);
});

test('with the heading east, what lies east is at the top', () => {
  const camera = { lat: 0, lon: 0, zoom: 16, headingDeg: 90 };
  const { x, y } = project(camera, displace(camera, 238.9, 0));
  expect([x, y]).toEqual([expect.closeTo(0, 1), expect.closeTo(-100, 1)]);
});

test('the place under a pinch stays under it, anywhere and at any heading', () => {
  fc.assert(
    fc.property(anyCamera, anyPoint, within(-3, 3), (camera, focus, steps) => {
      const shown = project(zoomedAbout(camera, steps, focus), unproject(camera, focus));
      expect(shown).toEqual({ x: expect.closeTo(focus.x, 3), y: expect.closeTo(focus.y, 3) });
    }),
    { seed: 5 },
  );
});

test('a glide over the date line does not go round the world', () => {
  const west = { lat: -16.8, lon: 179.999, zoom: 16, headingDeg: 350 };
  const part = between(west, { ...west, lon: -179.999, headingDeg: 10 }, 0.75);
  expect(part).toMatchObject({ lon: expect.closeTo(-179.9995, 6), headingDeg: 365 });
});

test('bounds across the date line are fitted tightly', () => {
  const camera = fitCamera(boxOfBounds({ south: -17, north: -16.9, west: 179.8, east: -179.8 }), {
    width: 356,
    height: 500,
  });
  expect(project(camera, { lat: -17, lon: 179.8 }).x).toBeCloseTo(-150);
  expect(project(camera, { lat: -17, lon: -179.8 }).x).toBeCloseTo(150);
});

test('a single point, a pole or a view with no room still gives a usable camera', () => {
  const pole = boxOfBounds({ south: 90, north: 90, west: 0, east: 0 });
  expect(fitCamera(pole, { width: 0, height: -20 })).toEqual({
    lat: expect.closeTo(85.05, 2),
    lon: 0,
    zoom: 16,
    headingDeg: 0,
  });
});
