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

/**
 * Android flags the window only when the lock is first taken, and the window may be a new one, so
 * the lock is always released first. Both calls throw when there is no activity to keep on.
 */
async function keepScreenOn(isOn: boolean): Promise<void> {
  // Native code runs them in order. Sent together, no other call can come between them.
  await Promise.allSettled([
    deactivateKeepAwake(SCREEN_LOCK),
    isOn && activateKeepAwakeAsync(SCREEN_LOCK),
  ]);
}
