import { AppState, Platform, type AppStateStatus } from 'react-native';

export type PhoneOS = 'android' | 'ios';

export const BOTH_SYSTEMS: PhoneOS[] = ['android', 'ios'];

/** Makes React Native report this system. `jest.restoreAllMocks` undoes it. */
export function runOn(os: PhoneOS, androidApiLevel = 36) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(os === 'ios' ? '26.0' : androidApiLevel);
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
}
