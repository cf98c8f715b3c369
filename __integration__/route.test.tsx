import { act, screen } from '@testing-library/react-native';
import { storeRoute } from '../dev/rig/storeRoute';
import { HOME } from '../dev/rig/testRider';
import { displace } from '../src/domain/geo';
import { deleteTrack, putTrack } from '../src/services/db/tracks';
import { openApp, settle, showPane, tap, wait } from './support/openApp';

type App = Awaited<ReturnType<typeof openApp>>;
type Spot = [eastM: number, northM: number];

const NORTHWARDS = [0, 1000, 2000, 3000].map((northM): Spot => [0, northM]);
const NO_READINGS = { segment: 0, altM: null, speedMs: null, accuracyM: null, epochMs: null };

function store({ services }: App, name: string, spots: Spot[]) {
  const points = spots.map((spot) => ({ ...displace(HOME, ...spot), ...NO_READINGS }));
  return storeRoute(services.database, name, points);
}

async function follow({ services }: App, followedTrackId: string | null) {
  await act(() => services.settings.update({ followedTrackId }));
  await settle();
}

/** 500 m along the route, which is midway between two of its points. */
async function openOnRoute(spots = NORTHWARDS) {
  const app = await openApp();
  const track = await store(app, 'River road', spots);
  await follow(app, track.id);
  await tap('Start');
  await app.ride({ seconds: 100, kmh: 18 });
  const sidestep = (eastM: number) => void (app.rider.at = displace(app.rider.at, eastM, 0));
  return { ...app, track, sidestep };
}

test('Computer and the map show the distance left, with no alert between far-apart points', async () => {
  const { phone } = await openOnRoute();
  expect(screen.getByText('2.5 km left on route')).toBeVisible();
  await showPane('Map');
  expect(screen.getByRole('button', { name: 'River road, 2.5 kilometres left' })).toBeVisible();
  expect(phone.vibrations).toBe(0);
});

test('the off-route notice reaches a rider who is looking at Trends', async () => {
  const { ride, sidestep } = await openOnRoute();
  await showPane('Trends');
  sidestep(60);
  await ride({ seconds: 15, kmh: 18 });
  expect(screen.getByText(/^Off route by/)).toBeVisible();
});

test('60 m off the line for 10 s gives one alert, which clears on return', async () => {
  const { phone, ride, sidestep } = await openOnRoute();
  sidestep(60);
  await ride({ seconds: 10, kmh: 18 });
  expect(screen.getByText('Off route by 60 m')).toBeVisible();
  await showPane('Map');
  await ride({ seconds: 60, kmh: 18 });
  expect(screen.getByText('Off route by 60 m')).toBeVisible();
  await ride({ seconds: 12, kmh: 18, headingDeg: 270 });
  expect(screen.queryByText(/Off route/)).toBeNull();
  expect(phone.vibrations).toBe(1);
});

test('one stray fix gives no alert, even when silence follows it', async () => {
  const { phone, ride, sidestep } = await openOnRoute();
  await wait(3000);
  sidestep(70);
  await ride({ seconds: 1, kmh: 18 });
  await wait(20_000);
  sidestep(-70);
  await ride({ seconds: 20, kmh: 18 });
  expect(phone.vibrations).toBe(0);
});

test('the alert comes with the phone in a pocket', async () => {
  const { phone, ride } = await openOnRoute();
  await act(async () => phone.setInFront(false));
  await ride({ seconds: 60, kmh: 18, headingDeg: 90 }, 5);
  expect(phone.vibrations).toBe(1);
});

test('Stop ends the notice, and going home raises no other', async () => {
  const { phone, ride } = await openOnRoute();
  await ride({ seconds: 30, kmh: 18, headingDeg: 90 });
  await tap('Stop');
  await tap('Save ride');
  await ride({ seconds: 30, kmh: 18, headingDeg: 90 });
  expect(screen.queryByText(/Off route/)).toBeNull();
  expect(phone.vibrations).toBe(1);
});

test('after the app is killed, the route is still followed, on the same leg', async () => {
  const app = await openOnRoute([
    [0, 0],
    [0, 1000],
    [0, 0],
  ]);
  await app.ride({ seconds: 100, kmh: 18 }, 5);
  await app.ride({ seconds: 120, kmh: 18, headingDeg: 180 }, 5);
  const { ride } = await openApp(app);
  await tap('Resume ride');
  await ride({ seconds: 5, kmh: 0 });
  expect(screen.getByText(/^4[01]0 m left on route$/)).toBeVisible();
});

test('the route takes its track’s new name, and goes when the track is deleted', async () => {
  const { services, track } = await openOnRoute();
  const change = async (write: Parameters<typeof services.database.write>[0]) => {
    await services.database.write(write);
    await act(async () => services.changes.announce('tracks'));
    await settle();
  };
  await showPane('Map');
  await change((sql) => putTrack(sql, { ...track, name: 'Towpath' }));
  expect(screen.getByRole('button', { name: 'Towpath, 2.5 kilometres left' })).toBeVisible();
  await change((sql) => deleteTrack(sql, track.id));
  expect(screen.queryByText('Towpath')).toBeNull();
  expect(services.settings.store.getState().followedTrackId).toBeNull();
});

test('a long route that is still loading gives way to the rider’s next choice', async () => {
  const app = await openApp();
  const long = await store(
    app,
    'Long',
    Array.from({ length: 20_000 }, (_, index) => [index, 0]),
  );
  const short = await store(app, 'Short', NORTHWARDS);
  await follow(app, long.id);
  expect(screen.queryByText(/left on route/)).toBeNull();
  await follow(app, short.id);
  await wait(1000);
  expect(screen.getByText('3.0 km left on route')).toBeVisible();
  await follow(app, null);
  expect(screen.queryByText(/left on route/)).toBeNull();
});
