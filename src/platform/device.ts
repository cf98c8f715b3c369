import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform, Vibration } from 'react-native';
import type { Device } from '../services/ports/device';

const SCREEN_LOCK = 'ride';

/** Long enough to feel through a handlebar mount. iOS has one fixed length. */
const VIBRATION_MS = 600;

export function createPhoneDevice(): Device {
  // Left on, the library's reachability test polls a Google server from iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    isInFront,
    onFrontChange,
    keepScreenOn,
    isOffline: async () => (await NetInfo.fetch()).isConnected === false,
    vibrate: () => Vibration.vibrate(VIBRATION_MS),
  };
}

/** iOS calls an app "inactive" while it is still in view, under a prompt or Control Centre. */
function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

/** Also reports a return from the quick settings, where location may have been switched. */
function onFrontChange(listener: (isInFront: boolean) => void): void {
  AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(isInFront());
  });
  if (Platform.OS === 'android') AppState.addEventListener('focus', () => listener(isInFront()));
}

async function keepScreenOn(isOn: boolean): Promise<void> {
  try {
    // Android flags the window only when the lock is first taken, and the window may be a new one.
    await deactivateKeepAwake(SCREEN_LOCK);
    if (isOn) await activateKeepAwakeAsync(SCREEN_LOCK);
  } catch {
    // Android throws when it has no activity, and then there is no screen to keep on.
  }
}
