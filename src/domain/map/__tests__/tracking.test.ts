import fc from 'fast-check';
import { displace } from '../../geo';
import { DEFAULT_SETTINGS } from '../../settings';
import { dragged, ZOOM } from '../camera';
import {
  startTracking,
  stepTracking,
  type Stroke,
  type Tracking,
  type TrackingEvent,
} from '../tracking';

const HERE = { lat: 52.09, lon: 5.12 };
const AHEAD = displace(HERE, 0, 8);

const fix = (at = HERE, headingDeg: number | null = null): TrackingEvent => ({
  kind: 'fix',
  rider: { ...at, headingDeg },
});

const play = (state: Tracking, ...events: TrackingEvent[]) => events.reduce(stepTracking, state);

const following = play(startTracking(DEFAULT_SETTINGS), fix());

function handle(state: Tracking, ...strokes: Stroke[]) {
  const camera = strokes.reduce(
    (from, { shiftDp, zoomChange }) => ({
      ...dragged(from, { x: shiftDp, y: 0 }),
      zoom: from.zoom + zoomChange,
    }),
    state.move.camera,
  );
  return play(state, { kind: 'grab' }, { kind: 'release', camera, strokes });
}

const drag = (shiftDp: number): Stroke => ({ shiftDp, zoomChange: 0 });

test('the first fix is jumped to at street zoom, and later ones are glided to', () => {
  expect(following.move).toEqual({ camera: { ...HERE, zoom: 16, headingDeg: 0 }, motion: 'jump' });
  expect(play(following, fix(AHEAD)).move).toMatchObject({ camera: AHEAD, motion: 'glide' });
});

test.each([
  ['a drag of 23.9 dp', [drag(23.9)], true],
  ['a drag of 24 dp', [drag(24)], false],
  ['a slow drag with rests in it', [drag(15), drag(15)], false],
  ['a tap', [], true],
  ['a pinch about a corner', [{ shiftDp: 250, zoomChange: -2 }], true],
  ['a pan and then a pinch', [drag(100), { shiftDp: 0, zoomChange: 1 }], false],
  ['a long fling caught by a pinch', [{ shiftDp: 900, zoomChange: 1 }], false],
])('after %s, tracking is on only if it was no pan', (_, strokes, isOn) => {
  const after = handle(following, ...strokes);
  expect(after.isOn).toBe(isOn);
  expect(after.move.camera.lon === HERE.lon).toBe(isOn);
});

test('re-centring after the app showed something else brings back the rider’s own zoom', () => {
  const zoomedOut = handle(following, { shiftDp: 0, zoomChange: -2 });
  const city = { lat: 48.85, lon: 2.35, zoom: 10, headingDeg: 0 };
  const away = play(
    zoomedOut,
    { kind: 'show', camera: city },
    { kind: 'show', camera: city },
    fix(),
  );
  expect(away).toMatchObject({ isOn: false, move: { camera: city } });
  expect(play(away, { kind: 'switch', isOn: true }).move).toMatchObject({
    camera: { ...HERE, zoom: 14 },
    motion: 'jump',
  });
});

test('with tracking off and nowhere to look, only the first fix moves the map', () => {
  const off = startTracking({ ...DEFAULT_SETTINGS, tracking: false });
  expect(play(off, fix(), fix(AHEAD))).toMatchObject({
    isOn: false,
    move: { camera: { ...HERE, zoom: 16 } },
  });
});

test('heading-up turns 2° from 359° to 1°, and back to north the short way', () => {
  const before = play(following, { kind: 'orient', isHeadingUp: true }, fix(HERE, 359));
  const after = play(before, fix(AHEAD, 1));
  expect(after.move.camera.headingDeg - before.move.camera.headingDeg).toBe(2);
  const roundTheBlock = play(after, fix(HERE, 120), fix(HERE, 240), fix(HERE, 350));
  expect(play(roundTheBlock, { kind: 'orient', isHeadingUp: false }).move.camera.headingDeg).toBe(
    360,
  );
});

test('a panned map does not turn with the rider', () => {
  const east = play(following, { kind: 'orient', isHeadingUp: true }, fix(HERE, 90));
  const later = play(handle(east, drag(100)), fix(AHEAD, 180), { kind: 'zoom', steps: 1 });
  expect(later.move.camera.headingDeg).toBe(90);
});

test('in any order of events the camera is still under a finger, and otherwise on a tracked rider', () => {
  const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const place = { lat: within(-90, 90), lon: within(-180, 180) };
  const rider = fc.record({ ...place, headingDeg: fc.option(within(0, 360)) });
  const camera = fc.record({
    ...place,
    zoom: within(ZOOM.min, ZOOM.max),
    headingDeg: within(0, 360),
  });
  const event = fc.oneof<fc.Arbitrary<TrackingEvent>[]>(
    fc.record({ kind: fc.constant('fix'), rider }),
    fc.record({ kind: fc.constant('return'), rider: fc.option(rider) }),
    fc.record({ kind: fc.constant('grab') }),
    fc.record({
      kind: fc.constant('release'),
      camera,
      strokes: fc.array(within(0, 40).map(drag), { maxLength: 2 }),
    }),
    fc.record({ kind: fc.constant('switch'), isOn: fc.boolean() }),
    fc.record({ kind: fc.constant('orient'), isHeadingUp: fc.boolean() }),
    fc.record({ kind: fc.constant('zoom'), steps: within(-9, 9) }),
    fc.record({ kind: fc.constant('show'), camera }),
  );
  fc.assert(
    fc.property(fc.array(event, { minLength: 20, maxLength: 40 }), (events) => {
      events.reduce((before, next) => {
        const after = stepTracking(before, next);
        const { lat, lon, zoom, headingDeg } = after.move.camera;
        if (after.isHeld) expect(after.move).toBe(before.move);
        else if (after.isOn && after.rider) expect(after.rider).toMatchObject({ lat, lon });
        expect(zoom >= ZOOM.min && zoom <= ZOOM.max).toBe(true);
        expect(Math.abs(headingDeg - before.move.camera.headingDeg)).toBeLessThan(180.001);
        return after;
      }, startTracking(DEFAULT_SETTINGS));
    }),
    { seed: 5 },
  );
});
