import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationSubscription,
  type LocationTaskOptions,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { FixConsumer, LocationMode, LocationSource } from '../../services/ports/location';
import { THEMES } from '../../theme/tokens';
import { askToNotify, checkAccess, openSettings, requestAccess } from './access';
import { cleanFixes, type Feed } from './cleanFixes';

/** The system remembers this name across restarts and updates, so it must not change. */
const RIDE_TASK = 'velotrend-ride';

/** Android's accuracy presets bring intervals of their own unless both are given. */
const EVERY_SECOND: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

const WATCH_OPTIONS: LocationOptions = { ...EVERY_SECOND, mayShowUserSettingsDialog: false };

const TASK_OPTIONS: LocationTaskOptions = {
  ...EVERY_SECOND,
  activityType: ActivityType.Fitness,
  // The native default is true, whatever the docs say, and nothing would resume after a long stop.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Ride in progress',
    notificationBody: 'Tap to see your figures, pause or stop.',
    notificationColor: THEMES.day.colors.accentFill,
    killServiceOnDestroy: false,
  },
};

interface PhoneLocation extends LocationSource {
  /** Call while the entry module runs: a delivery that finds no task unregisters it. */
  defineRideTask(): void;
}

export function createPhoneLocation(): PhoneLocation {
  let consumer: FixConsumer | null = null;
  let watch: LocationSubscription | null = null;
  let mode: LocationMode = 'off';
  let hasAskedToNotify = false;

  async function deliver(locations: LocationObject[], feed: Feed): Promise<void> {
    const fixes = cleanFixes(locations, feed);
    if (fixes.length > 0) await consumer?.(fixes);
  }

  function stopWatch(): void {
    watch?.remove();
    watch = null;
  }

  async function revealNotification(): Promise<void> {
    // Asking pauses the activity even when no prompt shows, and each return starts the task anew.
    if (hasAskedToNotify) return;
    hasAskedToNotify = true;
    // Android dropped the notification that it was not allowed to show; a start posts it again.
    if ((await askToNotify()) && mode === 'ride') {
      await startLocationUpdatesAsync(RIDE_TASK, TASK_OPTIONS);
    }
  }

  /** Asks the system, because a registration outlives the process that made it. */
  async function stopTask(): Promise<void> {
    if (await hasStartedLocationUpdatesAsync(RIDE_TASK)) await stopLocationUpdatesAsync(RIDE_TASK);
  }

  async function setMode(next: LocationMode): Promise<void> {
    mode = next;
    if (next === 'ride') {
      // A repeat is not skipped: it subscribes again after location was switched off.
      await startLocationUpdatesAsync(RIDE_TASK, TASK_OPTIONS);
      // Only now, so that the receiver never loses its satellites.
      stopWatch();
      // The ride neither waits for the answer nor depends on it.
      revealNotification().catch(() => undefined);
      return;
    }
    // An iOS watch ends for good at its first error, so a repeat replaces it.
    stopWatch();
    await stopTask();
    if (next === 'display') {
      watch = await watchPositionAsync(WATCH_OPTIONS, (location) => deliver([location], 'watch'));
    }
  }

  return {
    checkAccess,
    requestAccess,
    openSettings,
    setMode,
    deliverTo(next) {
      consumer = next;
    },
    defineRideTask() {
      // An iOS error, such as a lost signal, arrives with no locations and the task carries on.
      defineTask<{ locations?: LocationObject[] } | null>(RIDE_TASK, ({ data }) =>
        deliver(data?.locations ?? [], 'task'),
      );
    },
  };
}
