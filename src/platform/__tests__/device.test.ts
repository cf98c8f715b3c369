import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Vibration, type AppStateStatus } from 'react-native';
import { createPhoneDevice } from '../device';
import { runOn, setAppState, type PhoneOS } from './fakeReactNative';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it('reports the version of the build', () => {
  expect(createPhoneDevice().appVersion).toBe('4.5.6');
});

it('vibrates once, not in a pattern', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  createPhoneDevice().vibrate();
  expect(vibrate.mock.calls).toEqual([[expect.any(Number)]]);
});

describe('the connection', () => {
  it('is never tested against a server', () => {
    createPhoneDevice();
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    [false, true],
    [true, false],
    [null, false],
  ])('with isConnected %s gives offline %s', async (isConnected, isOffline) => {
    const state = { isConnected, isInternetReachable: false } as NetInfoState;
    jest.mocked(NetInfo.fetch).mockResolvedValue(state);
    expect(await createPhoneDevice().isOffline()).toBe(isOffline);
  });
});

describe('being in front', () => {
  function listenOn(os: PhoneOS) {
    runOn(os);
    const subscribe = jest.spyOn(AppState, 'addEventListener').mockClear();
    const device = createPhoneDevice();
    const heard: boolean[] = [];
    device.onFrontChange((isInFront) => heard.push(isInFront));
    function emit(event: string, state: AppStateStatus) {
      setAppState(state);
      for (const [name, handler] of subscribe.mock.calls) if (name === event) handler(state);
    }
    return { device, heard, emit };
  }

  it('lasts under an iOS prompt, is reported again after it, and ends in the background', () => {
    const { device, heard, emit } = listenOn('ios');
    emit('change', 'inactive');
    expect(device.isInFront()).toBe(true);
    emit('change', 'active');
    emit('change', 'background');
    expect(device.isInFront()).toBe(false);
    expect(heard).toEqual([true, false]);
  });

  it("is reported again when Android's quick settings close", () => {
    const { heard, emit } = listenOn('android');
    emit('focus', 'active');
    expect(heard).toEqual([true]);
  });
});

describe('keeping the screen on', () => {
  /** Android's rule: only taking the first tag, or giving up the last, touches the window. */
  function fakeWindow() {
    const activityWindow = { isKeptOn: false };
    const tags = new Set<string | undefined>();
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
      if (tags.size === 0) activityWindow.isKeptOn = true;
      tags.add(tag);
    });
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
      if (tags.delete(tag) && tags.size === 0) activityWindow.isKeptOn = false;
    });
    return activityWindow;
  }

  it('reaches a window that replaced the first, and ends with one call', async () => {
    const activityWindow = fakeWindow();
    const device = createPhoneDevice();
    await device.keepScreenOn(true);
    activityWindow.isKeptOn = false;
    await device.keepScreenOn(true);
    expect(activityWindow.isKeptOn).toBe(true);
    await device.keepScreenOn(false);
    expect(activityWindow.isKeptOn).toBe(false);
  });

  it('obeys the later of two calls that overlap', async () => {
    const activityWindow = fakeWindow();
    const device = createPhoneDevice();
    await Promise.all([device.keepScreenOn(true), device.keepScreenOn(false)]);
    expect(activityWindow.isKeptOn).toBe(false);
  });

  it('does not reject when Android has no activity', async () => {
    jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('No activity'));
    jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('No activity'));
    await expect(createPhoneDevice().keepScreenOn(true)).resolves.toBeUndefined();
  });
});
