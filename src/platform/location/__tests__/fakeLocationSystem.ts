import type { LocationObject, LocationObjectCoords, LocationTaskOptions } from 'expo-location';
import { AppState, Platform } from 'react-native';

type Grant = 'unasked' | 'precise' | 'approximate' | 'denied';
type TaskBody = { data: unknown; error: unknown };

const FRESH_STATE = {
  grant: 'precise' as Grant,
  /** What the rider will choose at the prompt. */
  answer: 'precise' as Grant,
  isSwitchedOn: true,
  /** Like the real registration, it outlives the app's process. */
  task: null as { name: string; options: LocationTaskOptions } | null,
  taskStarts: 0,
};

/** The system beneath expo-location and expo-task-manager, refusing what their native code refuses. */
export const locationSystem = {
  ...FRESH_STATE,
  watches: new Map<(location: LocationObject) => unknown, object>(),
  executors: new Map<string, (body: TaskBody) => Promise<void>>(),

  reset() {
    Object.assign(this, FRESH_STATE);
    this.killProcess();
  },
  killProcess() {
    this.watches.clear();
    this.executors.clear();
  },
  async sendToWatch(location: LocationObject) {
    for (const callback of this.watches.keys()) await callback(location);
  },
  async runTask(body: TaskBody) {
    const executor = this.task && this.executors.get(this.task.name);
    // A delivery to a task that is not defined unregisters it.
    if (executor) await executor(body);
    else this.task = null;
  },
  sendToTask(locations: LocationObject[]) {
    return this.runTask({ data: { locations }, error: null });
  },
};

function permission() {
  const { grant, isSwitchedOn } = locationSystem;
  const isBlocked = Platform.OS === 'ios' && !isSwitchedOn;
  const granted = !isBlocked && (grant === 'precise' || grant === 'approximate');
  const refusal = grant === 'unasked' && !isBlocked ? 'undetermined' : 'denied';
  const androidAccuracy = grant === 'precise' ? 'fine' : 'coarse';
  return {
    granted,
    status: granted ? 'granted' : refusal,
    ...(Platform.OS === 'ios'
      ? { ios: { accuracy: grant === 'approximate' ? 'reduced' : 'full' } }
      : { android: { accuracy: granted ? androidAccuracy : 'none' } }),
  };
}

function requirePermission() {
  if (!permission().granted) throw new Error('Not authorized to use location services');
}

export const fakeExpoLocation = () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    if (locationSystem.grant === 'unasked') locationSystem.grant = locationSystem.answer;
    return permission();
  },
  hasServicesEnabledAsync: async () => locationSystem.isSwitchedOn,
  async watchPositionAsync(options: object, callback: (location: LocationObject) => unknown) {
    requirePermission();
    locationSystem.watches.set(callback, options);
    return { remove: () => locationSystem.watches.delete(callback) };
  },
  async startLocationUpdatesAsync(name: string, options: LocationTaskOptions) {
    requirePermission();
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      throw new Error('Foreground service cannot be started when the app is in the background');
    }
    locationSystem.task = { name, options };
    locationSystem.taskStarts += 1;
  },
  hasStartedLocationUpdatesAsync: async (name: string) => locationSystem.task?.name === name,
  async stopLocationUpdatesAsync(name: string) {
    if (locationSystem.task?.name !== name) throw new Error(`Task '${name}' not found`);
    locationSystem.task = null;
  },
});

export const fakeTaskManager = () => ({
  defineTask: (name: string, executor: (body: TaskBody) => Promise<void>) =>
    locationSystem.executors.set(name, executor),
});

/** A good reading in Berlin, where the sea lies 39.6 m above the ellipsoid. */
export function reading(timestamp: number, coords: Partial<LocationObjectCoords> = {}) {
  return {
    timestamp,
    coords: {
      latitude: 52.5226,
      longitude: 13.3767,
      accuracy: 5,
      altitude: 80,
      altitudeAccuracy: 4,
      speed: 5,
      heading: 90,
      ...coords,
    },
  };
}
