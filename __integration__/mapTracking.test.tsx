import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createTestRider } from '../dev/rig/testRider';
import { PlainSurface } from '../src/components/map/PlainSurface';
import { distanceM, wrapDegrees } from '../src/domain/geo';
import { cameraOf, doubleTap, drag, dragAndHold, land, letGo, pinch } from './support/mapGestures';
import { chooseFromMenu, openMap, riderOffCentreDp } from './support/mapPane';
import { showPane, tap, wait } from './support/openApp';

const CRUISE = { seconds: 5, kmh: 20 };

async function rideOnMap(opening?: Parameters<typeof openMap>[0]) {
  const app = await openMap(opening);
  await app.ride(CRUISE);
  await land();
  return app;
}

const isTracking = () => screen.queryByRole('button', { name: 'Tracking is on' }) !== null;

test('acceptance 5: panning turns tracking off, and turning it on again centres the map', async () => {
  const app = await rideOnMap();
  expect(riderOffCentreDp(app)).toBeCloseTo(0);

  await drag(100, 0);
  expect(screen.getByText('Tracking off')).toBeOnTheScreen();
  expect(app.services.settings.store.getState().tracking).toBe(false);
  expect(riderOffCentreDp(app)).toBeCloseTo(100);
  const left = cameraOf();
  await app.ride(CRUISE);
  await land();
  expect(cameraOf()).toEqual(left);

  await tap('Re-centre and track');
  await wait(400);
  expect(isTracking()).toBe(true);
  expect(riderOffCentreDp(app)).toBeCloseTo(0);
});

test('the menu and Options both switch tracking, and it is remembered', async () => {
  const first = await rideOnMap();
  await chooseFromMenu('Tracking', 'switch');
  const app = await rideOnMap(first);
  expect(isTracking()).toBe(false);
  expect(riderOffCentreDp(app)).toBeGreaterThan(10);

  await chooseFromMenu('Options');
  await tap(/tracking/i, 'switch');
  await tap('Back');
  expect(isTracking()).toBe(true);
  expect(riderOffCentreDp(app)).toBeCloseTo(0);
});

test('the map glides evenly to each fix', async () => {
  const app = await rideOnMap();
  await app.ride({ seconds: 1, kmh: 20 });
  const gapDp = riderOffCentreDp(app);
  expect(gapDp).toBeGreaterThan(2);
  await wait(500);
  expect(riderOffCentreDp(app) / gapDp).toBeCloseTo(0.5, 0.5);
  await land();
  expect(riderOffCentreDp(app)).toBeCloseTo(0);
});

test('a nudge of 10 dp snaps back, but not while the finger is down', async () => {
  const app = await rideOnMap();
  await dragAndHold(10, 0);
  const held = cameraOf();
  await app.ride(CRUISE);
  await land();
  expect(cameraOf()).toEqual(held);
  await letGo();
  expect(isTracking()).toBe(true);
  expect(riderOffCentreDp(app)).toBeCloseTo(0);
});

test('a pinch from zoom 16 to 14 keeps tracking, and the zoom outlasts a pan and a re-centre', async () => {
  const app = await rideOnMap();
  await pinch(0.25, 120, -150);
  await app.ride(CRUISE);
  await land();
  expect([isTracking(), cameraOf().zoom]).toEqual([true, 14]);
  await drag(0, 100);
  await tap('Re-centre and track');
  await land();
  expect(cameraOf().zoom).toBe(14);
  expect(riderOffCentreDp(app)).toBeCloseTo(0);
});

test('a double tap and the zoom buttons zoom on the rider, as far as there is to go', async () => {
  const app = await rideOnMap();
  await doubleTap(120, -150);
  expect(cameraOf().zoom).toBe(17);
  for (const button of ['Zoom out', 'Zoom in', 'Zoom in', 'Zoom in', 'Zoom in']) await tap(button);
  await land();
  expect([isTracking(), cameraOf().zoom]).toEqual([true, 20]);
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  expect(riderOffCentreDp(app)).toBeCloseTo(0);
});

test('heading-up holds 90° through a standstill with wild courses, and north-up undoes it', async () => {
  const { phone, rider, ride } = await openMap();
  await tap('Heading up', 'switch');
  await ride({ seconds: 10, kmh: 20, headingDeg: 90 });
  for (const courseDeg of [10, 250, null]) {
    const [fix] = rider.ride({ seconds: 1, kmh: 0 }, Date.now());
    await wait(1000);
    await act(() => phone.deliver([{ ...fix!, courseDeg }]));
  }
  await land();
  expect(cameraOf().headingDeg).toBeCloseTo(90, 0);
  await tap('Heading up', 'switch');
  await land();
  expect(cameraOf().headingDeg).toBeCloseTo(0);
});

test('from a course of 359° to 1° the map never swings further than that', async () => {
  const { ride } = await openMap({ settings: { headingUp: true } });
  await ride({ seconds: 10, kmh: 20, headingDeg: 359 });
  await land();
  const before = cameraOf().headingDeg;
  await ride({ seconds: 10, kmh: 20, headingDeg: 1 });
  await wait(500);
  expect(Math.abs(wrapDegrees(cameraOf().headingDeg))).toBeLessThan(1);
  await land();
  expect(cameraOf().headingDeg - before).toBeCloseTo(2, 0);
});

test('before the first fix the map opens where it was last, and tracking waits for that fix', async () => {
  const first = await rideOnMap();
  await pinch(0.5, 0, 0);
  await drag(150, 0);
  const left = cameraOf();

  const app = await openMap(first);
  await tap('Re-centre and track');
  expect(screen.getByText('The map will centre on you once you are found.')).toBeOnTheScreen();
  await land();
  expect(cameraOf()).toEqual(left);
  await app.ride({ seconds: 1, kmh: 20 });
  expect(riderOffCentreDp(app)).toBeCloseTo(0);
  expect(cameraOf().zoom).toBe(15);
});

test('an app killed while following reopens near where the rider had got to', async () => {
  const first = await openMap();
  await first.ride({ seconds: 300, kmh: 24 }, 10);
  await openMap(first);
  expect(distanceM(cameraOf(), first.rider.at)).toBeLessThan(260);
});

describe.each(['another pane', 'the background'])('hidden by %s', (cover) => {
  test('the map renders nothing, and on its return is on the rider at once', async () => {
    const onRender = jest.fn();
    const app = await rideOnMap({
      MapSurface: (props) => (
        <Profiler id="map" onRender={onRender}>
          <PlainSurface {...props} />
        </Profiler>
      ),
    });
    const show = (isShown: boolean) =>
      cover === 'another pane'
        ? showPane(isShown ? 'Map' : 'Computer')
        : act(async () => app.phone.setInFront(isShown));
    await act(() => app.services.recorder.start());
    await show(false);
    await land();
    onRender.mockClear();
    await app.ride({ seconds: 60, kmh: 20 }, 10);
    await land();
    expect(onRender).not.toHaveBeenCalled();

    await show(true);
    expect(riderOffCentreDp(app)).toBeCloseTo(0);
    expect(onRender.mock.calls.map(([, phase]) => phase)).not.toContain('mount');
  });
});

test('riding over the date line, the map follows and the trail is one short line', async () => {
  const app = await openMap({ rider: createTestRider({ lat: -16.8, lon: 179.9995 }) });
  await act(() => app.services.recorder.start());
  await app.ride({ seconds: 20, kmh: 20, headingDeg: 90 });
  await land();
  expect(cameraOf().lon).toBeCloseTo(-179.9995, 3);
  const path: string = screen.getByTestId('map-trail').props.d;
  expect(path.match(/M/g)).toHaveLength(1);
  expect(Math.max(...path.match(/[\d.]+/g)!.map(Number))).toBeLessThan(100);
});
