// Boots the real index.ts. Only the native modules beneath the adapters are stand-ins.
import type { Database } from 'sql.js';
import { connectTo, createDisk } from '../dev/rig/sqlJs';
import { createTestRider, type TestRider } from '../dev/rig/testRider';
import {
  BOTH_SYSTEMS,
  runOn,
  setAppState,
  type PhoneOS,
} from '../src/platform/__tests__/fakeReactNative';
import { fakeSqliteDatabase } from '../src/platform/__tests__/fakeSqlite';
import {
  fakeExpoLocation,
  fakeTaskManager,
  locationSystem,
  reading,
} from '../src/platform/location/__tests__/fakeLocationSystem';

type TestingLibrary = typeof import('@testing-library/react-native/pure');

// With a cold cache, the first launch compiles the whole app.
jest.setTimeout(240_000);

const BERLIN = { lat: 52.5226, lon: 13.3767 };

let disk: Database;
let rider: TestRider;

jest.doMock('expo-location', fakeExpoLocation);
jest.doMock('expo-task-manager', fakeTaskManager);
jest.doMock('expo-sqlite', () => ({ openDatabaseAsync: async () => fakeSqliteDatabase(disk) }));
jest.doMock('expo-audio', () => ({}));
jest.doMock('react-native-maps', () => ({}));
jest.doMock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Unlike `jest.clearAllTimers`, this does not turn the clock back. */
function dropTimers(nowMs: number) {
  jest.useFakeTimers({ now: nowMs, doNotFake: ['nextTick'] });
}

/** Kills the app and runs its entry afresh. Only the disk and the task's registration are left. */
function launch(os: PhoneOS, appState: 'active' | 'background') {
  locationSystem.killProcess();
  dropTimers(Date.now());
  jest.resetModules();
  runOn(os);
  setAppState(appState);
  const { AppRegistry, PermissionsAndroid } = jest.requireActual('react-native');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  return register.mock.lastCall![1] as () => React.ComponentType;
}

/** Opens the app as a rider does, and taps these buttons in turn. */
async function openAndTap(os: PhoneOS, ...buttons: string[]) {
  const getRoot = launch(os, 'active');
  // The testing library must share the new process's copy of React, and loading it resets the clock.
  const nowMs = Date.now();
  const { createElement } = jest.requireActual('react');
  const { act, fireEvent, render } = jest.requireActual<TestingLibrary>(
    '@testing-library/react-native/pure',
  );
  dropTimers(nowMs);
  const screen = render(createElement(getRoot()));
  const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));
  await wait();
  for (const name of buttons) {
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
    await wait();
  }
  await screen.unmountAsync();
}

/** The readings of so many seconds at 15 km/h, 80 m above the ellipsoid. */
function pedal(seconds: number) {
  const fixes = rider.ride({ seconds, kmh: 15, headingDeg: 90 }, Date.now());
  jest.setSystemTime(Date.now() + seconds * 1000);
  return fixes.map(({ epochMs, lat, lon, speedMs }) =>
    reading(epochMs, { latitude: lat, longitude: lon, speed: speedMs }),
  );
}

async function onlyRow(query: string) {
  const rows = await connectTo(disk).all<Record<string, number>>(query);
  expect(rows).toHaveLength(1);
  return rows[0]!;
}

beforeEach(async () => {
  dropTimers(Date.UTC(2027, 4, 12, 9, 14));
  locationSystem.reset();
  disk = await createDisk();
  rider = createTestRider(BERLIN);
});

afterEach(() => jest.clearAllTimers());

describe.each(BOTH_SYSTEMS)('on %s', (os) => {
  it('records a kilometre through two launches with no screen, and saves it on return', async () => {
    await openAndTap(os, 'Start');
    expect(locationSystem.task).not.toBeNull();

    launch(os, 'background');
    for (let second = 0; second < 180; second++) await locationSystem.sendToTask(pedal(1));

    // The system hands over what it held back: out of order, twice, and all at once.
    launch(os, 'background');
    const backlog = pedal(60).reverse();
    await Promise.all([locationSystem.sendToTask(backlog), locationSystem.sendToTask(backlog)]);
    expect(await onlyRow('SELECT state, pointCount FROM tracks')).toEqual({
      state: 'recording',
      pointCount: 240,
    });

    await openAndTap(os, 'Save ride');
    const track = await onlyRow('SELECT * FROM tracks');
    expect(track).toMatchObject({ state: 'saved', pointCount: 240 });
    expect(Math.abs(track.distanceM! - 1000)).toBeLessThan(20);
    expect(
      await onlyRow(
        'SELECT count(DISTINCT segment) AS segments, avg(altM) AS altM FROM track_points',
      ),
    ).toEqual({ segments: 1, altM: expect.closeTo(40.4, 0) });
    expect(locationSystem.task).toBeNull();
  });

  it('stops a task that has outlived its ride', async () => {
    await openAndTap(os, 'Start');
    disk = await createDisk();

    launch(os, 'background');
    await locationSystem.sendToTask(pedal(1));
    await jest.advanceTimersByTimeAsync(1);
    expect(locationSystem.executors.size).toBe(1);
    expect(locationSystem.task).toBeNull();
  });
});
