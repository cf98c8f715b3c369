import { Accuracy, ActivityType } from 'expo-location';
import { Linking, PermissionsAndroid, type PermissionStatus } from 'react-native';
import type { Fix } from '../../../domain/ride/types';
import { BOTH_SYSTEMS, runOn, setAppState } from '../../__tests__/fakeReactNative';
import * as geoid from '../geoid';
import { createPhoneLocation } from '../phoneLocation';
import { locationSystem, reading } from './fakeLocationSystem';

jest.mock('expo-location', () => jest.requireActual('./fakeLocationSystem').fakeExpoLocation());
jest.mock('expo-task-manager', () => jest.requireActual('./fakeLocationSystem').fakeTaskManager());

function launch() {
  const fixes: Fix[] = [];
  const location = createPhoneLocation();
  location.deliverTo(async (batch) => void fixes.push(...batch));
  location.defineRideTask();
  return { location, fixes };
}

const settle = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
  jest.useRealTimers();
  locationSystem.reset();
  setAppState('active');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

afterEach(() => jest.restoreAllMocks());

describe.each(BOTH_SYSTEMS)('on %s', (os) => {
  beforeEach(() => runOn(os));

  it.each([
    ['precise', 'granted'],
    ['approximate', 'approximate'],
    ['denied', 'denied'],
  ] as const)('reports the answer "%s" as %s', async (answer, access) => {
    Object.assign(locationSystem, { grant: 'unasked', answer });
    const { location } = launch();
    expect(await location.checkAccess()).toBe('unasked');
    expect(await location.requestAccess()).toBe(access);
    expect(await location.checkAccess()).toBe(access);
  });

  it('tells location that is switched off from a refusal', async () => {
    locationSystem.isSwitchedOn = false;
    expect(await launch().location.checkAccess()).toBe('switched-off');
  });

  it('loads the geoid under the first prompt, and on later starts with the first check', async () => {
    const load = jest.spyOn(geoid, 'loadGeoid');
    const { location } = launch();
    locationSystem.grant = 'unasked';
    await location.checkAccess();
    expect(load).not.toHaveBeenCalled();
    const answer = location.requestAccess();
    expect(load).toHaveBeenCalledTimes(1);
    await answer;
    await launch().location.checkAccess();
    expect(load).toHaveBeenCalledTimes(2);
  });

  it('feeds the display from one quiet watch, however often it is asked', async () => {
    const { location, fixes } = launch();
    await location.setMode('display');
    await location.setMode('display');
    await locationSystem.sendToWatch(reading(1000));
    expect(fixes).toHaveLength(1);
    expect([...locationSystem.watches.values()]).toMatchObject([
      { timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: false },
    ]);
    expect(locationSystem.task).toBeNull();
  });

  it('records from a task that never pauses, defers or dies with the activity', async () => {
    const { location, fixes } = launch();
    await location.setMode('display');
    await location.setMode('ride');
    await locationSystem.sendToTask([reading(2000), reading(1000)]);
    expect(fixes.map((fix) => fix.epochMs)).toEqual([1000, 2000]);
    expect(locationSystem.watches.size).toBe(0);
    expect(locationSystem.task?.options).toEqual({
      accuracy: Accuracy.BestForNavigation,
      activityType: ActivityType.Fitness,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    });
  });

  it('finishes a delivery only when the batch is stored', async () => {
    const { location } = launch();
    const stored = jest.fn();
    location.deliverTo(() => settle().then(stored));
    await location.setMode('ride');
    await locationSystem.sendToTask([reading(1000)]);
    expect(stored).toHaveBeenCalled();
  });

  it('carries on after an error that brings no locations', async () => {
    const { location, fixes } = launch();
    await location.setMode('ride');
    await locationSystem.runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
    await locationSystem.sendToTask([reading(1000)]);
    expect(fixes).toHaveLength(1);
  });

  it('takes over a running task when launched with no screen', async () => {
    await launch().location.setMode('ride');
    locationSystem.killProcess();
    const { fixes } = launch();
    await locationSystem.sendToTask([reading(1000)]);
    expect(fixes).toHaveLength(1);
  });

  it('stops a task left by an earlier process, and can be told to stop twice', async () => {
    await launch().location.setMode('ride');
    locationSystem.killProcess();
    const { location } = launch();
    await location.setMode('off');
    await location.setMode('off');
    expect(locationSystem.task).toBeNull();
  });

  it('subscribes again on a repeat in front, as location may have been off', async () => {
    const { location } = launch();
    await location.setMode('ride');
    await location.setMode('ride');
    expect(locationSystem.taskStarts).toBe(2);
  });

  it('rejects a ride that the system refuses', async () => {
    locationSystem.grant = 'denied';
    await expect(launch().location.setMode('ride')).rejects.toThrow('Not authorized');
  });
});

describe("Android's notification permission", () => {
  let answer: (status: PermissionStatus) => void;
  let request: jest.SpyInstance;

  async function startRide(apiLevel = 33) {
    runOn('android', apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    request = jest.spyOn(PermissionsAndroid, 'request');
    request.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const { location } = launch();
    await location.setMode('ride');
    await settle();
    return location;
  }

  it('records while the prompt is open, and posts the notification again once allowed', async () => {
    await startRide();
    expect(locationSystem.taskStarts).toBe(1);
    answer('granted');
    await settle();
    expect(locationSystem.taskStarts).toBe(2);
  });

  it('records after a refusal, and does not ask again', async () => {
    const location = await startRide();
    answer('denied');
    await location.setMode('ride');
    await settle();
    expect(locationSystem.task).not.toBeNull();
    expect(request.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
  });

  it('does not revive a ride that ended before the answer', async () => {
    const location = await startRide();
    await location.setMode('off');
    answer('granted');
    await settle();
    expect(locationSystem.task).toBeNull();
  });

  it('is not asked for before Android 13', async () => {
    await startRide(32);
    expect(request).not.toHaveBeenCalled();
  });
});

it.each([
  ['android', 'switched-off', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['android', 'denied', 'the app'],
  ['android', 'approximate', 'the app'],
  ['ios', 'switched-off', 'the app'],
] as const)('on %s, %s opens the settings of %s', async (os, access, page) => {
  runOn(os);
  const opened: string[] = [];
  jest.spyOn(Linking, 'sendIntent').mockImplementation(async (name) => void opened.push(name));
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => void opened.push('the app'));
  await launch().location.openSettings(access);
  expect(opened).toEqual([page]);
});
