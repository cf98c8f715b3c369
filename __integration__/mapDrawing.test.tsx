import { act, screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { storeRoute } from '../dev/rig/storeRoute';
import { createTestRider, HOME } from '../dev/rig/testRider';
import { PlainSurface } from '../src/components/map/PlainSurface';
import { displace } from '../src/domain/geo';
import { project } from '../src/domain/map/camera';
import type { Services } from '../src/services/services';
import { THEMES } from '../src/theme/tokens';
import { cameraOf, drag, land, longPress } from './support/mapGestures';
import { chooseFromMenu, openMap } from './support/mapPane';
import { layOut, openApp, settle, showPane, tap, wait } from './support/openApp';

const { colors } = THEMES.day;

async function followRouteEast(services: Services) {
  const fixes = createTestRider().ride({ seconds: 600, kmh: 30, headingDeg: 90 }, 0);
  const { id } = await storeRoute(
    services.database,
    'Canal',
    fixes.map((fix) => ({ ...fix, segment: 0 })),
  );
  await act(() => services.settings.update({ followedTrackId: id }));
  await settle();
}

test('the dot shows heading and accuracy, and greys when fixes cease', async () => {
  const { ride } = await openMap();
  expect(screen.queryByTestId('map-rider')).toBeNull();
  await ride({ seconds: 10, kmh: 20, headingDeg: 90, accuracyM: 22 });
  await land();
  expect(screen.getByRole('img', { name: 'Your position' })).toHaveStyle({
    transform: [{ rotate: '90deg' }],
  });
  const metresADp = 1.468;
  expect(screen.getByTestId('map-accuracy').props.style.width).toBeCloseTo(44 / metresADp, 0);
  await wait(15_000);
  expect(screen.getByRole('img', { name: 'Your last known position' })).toBeOnTheScreen();
});

test('with location denied the map says so, and leads to the remedy', async () => {
  await openMap({ conditions: { access: 'denied' } });
  await tap('Location needed');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the trail is green, breaks at a pause, takes the line width, and is cleared by a new ride', async () => {
  const { ride, services } = await openMap();
  const leg = { seconds: 15, kmh: 20 };
  for (const command of ['start', 'pause', 'resume'] as const) {
    await act(() => services.recorder[command]());
    await ride(leg);
  }
  await act(() => services.settings.update({ lineWidthPx: 9 }));
  await land();
  const inks = screen
    .getAllByTestId('map-trail')
    .map(({ props }) => [props.stroke.payload, props.strokeWidth]);
  const green = [processColor(colors.trail), 9];
  expect(inks).toEqual([green, green]);

  await act(() => services.recorder.stop());
  expect(screen.getAllByTestId('map-trail')).toHaveLength(2);
  await act(() => services.recorder.start());
  expect(screen.queryByTestId('map-trail')).toBeNull();
});

test('the strip reads out speed, distance and elevation with their arrows', async () => {
  const { ride, services } = await openMap();
  await act(() => services.recorder.start());
  await ride({ seconds: 101, kmh: 18, climbM: 30 });
  const strip = within(screen.getByTestId('map-figures'));
  expect(strip.getByLabelText('Speed 18.0 kilometres per hour, steady')).toBeOnTheScreen();
  expect(strip.getByLabelText('Distance 0.50 kilometres')).toBeOnTheScreen();
  expect(strip.getByLabelText(/^Elevation 1[23]\d metres, rising$/)).toBeOnTheScreen();
});

test('a followed route is red with marks, and "Show whole ride" fits it with the trail', async () => {
  const { ride, services } = await openMap();
  await chooseFromMenu('Show whole ride');
  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();

  await act(() => services.recorder.start());
  await ride({ seconds: 5, kmh: 20 });
  await followRouteEast(services);
  await land();
  expect(screen.getByTestId('map-route').props.stroke.payload).toBe(processColor(colors.route));
  expect(screen.getAllByTestId('map-direction').length).toBeGreaterThan(1);
  expect(screen.queryByTestId('map-pin-end')).toBeNull();

  await ride({ seconds: 600, kmh: 30, headingDeg: 330 }, 50);
  await chooseFromMenu('Show whole ride');
  await land();
  for (const id of ['map-pin-start', 'map-pin-end', 'map-rider']) {
    expect(screen.getByTestId(id)).toBeOnTheScreen();
  }
  await tap('Re-centre and track');
  await land();
  expect(cameraOf().zoom).toBe(16);

  await act(() => services.settings.update({ followedTrackId: null }));
  await settle();
  expect(screen.UNSAFE_getByType(PlainSurface).props).toMatchObject({
    route: [],
    marks: [],
    pins: [],
  });
});

test('a fit made before the pane was ever laid out is made again for a small screen', async () => {
  const { services } = await openApp();
  await followRouteEast(services);
  await act(async () => services.map.showWholeRide());
  await showPane('Map');
  await layOut(240, 300);
  await land();
  expect(project(cameraOf(), HOME).x).toBeGreaterThan(-100);
});

test('neither a fix nor coming back to the pane rebuilds the route, the old trail or the pins', async () => {
  const { ride, services } = await openMap();
  await act(() => services.recorder.start());
  await followRouteEast(services);
  await ride({ seconds: 130, kmh: 20, headingDeg: 90 }, 130);
  const before = screen.UNSAFE_getByType(PlainSurface).props;
  await ride({ seconds: 2, kmh: 20, headingDeg: 90 });
  await showPane('Computer');
  await showPane('Map');
  const after = screen.UNSAFE_getByType(PlainSurface).props;
  expect(before.trail).toHaveLength(1);
  for (const part of ['route', 'marks', 'trail', 'pins']) expect(after[part]).toBe(before[part]);
  expect(after.tail).toHaveLength(before.tail.length + 2);
});

test('pins carry their names, the target is told apart, and only those in view are drawn', async () => {
  const { ride, services } = await openMap();
  await ride({ seconds: 1, kmh: 0 });
  await act(async () => {
    const origin = 'manual';
    await services.pois.add({ ...displace(HOME, 100, 100), origin, name: 'Mill' });
    await services.pois.add({ ...displace(HOME, -100, 0), origin, name: 'Bridge', isTarget: true });
    await services.pois.add({ ...displace(HOME, 900, 0), origin, name: 'Ferry' });
  });
  const pins = () =>
    screen.getAllByRole('button', { name: / pin/ }).map(({ props }) => props.accessibilityLabel);
  expect(pins()).toEqual(['Mill pin', 'Bridge pin, the target']);
  await tap('Mill pin');
  expect(screen.getByRole('heading', { name: 'Mill' })).toBeOnTheScreen();
  await tap('Close');
  await drag(-600, 0);
  expect(pins()).toEqual(['Ferry pin']);
});

test('a long press marks its place until its sheet closes, and leaves tracking on', async () => {
  const { ride, services } = await openMap();
  await ride({ seconds: 1, kmh: 0 });
  await longPress(60, -80);
  expect(screen.getByTestId('map-pin-picked')).toBeOnTheScreen();
  await tap('Close');
  expect(screen.queryByTestId('map-pin-picked')).toBeNull();
  expect(services.settings.store.getState().tracking).toBe(true);
});

test('acceptance 6: hiding the search bar leaves the map alone in the pane, with the menu floating over it', async () => {
  await openMap();
  const floatingMenu = () =>
    within(screen.getByTestId('map-area')).queryByRole('button', { name: 'Map menu' });
  expect(floatingMenu()).toBeNull();
  await chooseFromMenu('Options');
  await tap(/search/i, 'switch');
  await tap('Back');
  expect(screen.queryByPlaceholderText(/^Search/)).toBeNull();
  expect(floatingMenu()).toBeOnTheScreen();
  await chooseFromMenu('Show search', 'switch');
  expect(screen.getByPlaceholderText(/^Search/)).toBeOnTheScreen();
});

test('Track detail has a still map of the whole track, with both its ends', async () => {
  const { services } = await openMap();
  await followRouteEast(services);
  await tap(/Canal/);
  await layOut();
  await layOut();
  const miniMap = within(screen.getByRole('img', { name: 'Map of the track' }));
  for (const id of ['map-route', 'map-pin-start', 'map-pin-end']) {
    expect(miniMap.getByTestId(id)).toBeOnTheScreen();
  }
});
