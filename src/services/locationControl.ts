import { createStore, type StoreApi } from 'zustand/vanilla';
import { createQueue } from '../lib/queue';
import type { Notices } from './notices';
import type { Device } from './ports/device';
import type { LocationAccess, LocationMode, LocationSource } from './ports/location';
import type { LiveState } from './recorder/types';

export interface LocationStatus {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  /** The system's prompt may be showing. */
  isAsking: boolean;
  /** Access is granted, yet the system would not start. */
  isRefused: boolean;
}

export interface LocationControl {
  store: StoreApi<LocationStatus>;
  /** Re-checks access, and runs location only while the app is in front or a ride is open. */
  reconcile(): Promise<void>;
  request(): Promise<void>;
  openSettings(): Promise<void>;
}

interface Needs {
  location: LocationSource;
  device: Device;
  notices: Notices;
  live: StoreApi<LiveState>;
}

export function createLocationControl({ location, device, notices, live }: Needs): LocationControl {
  const enqueue = createQueue();
  const store = createStore<LocationStatus>(() => ({
    access: null,
    isAsking: false,
    isRefused: false,
  }));
  // Null when unknown: a registration outlives the process, and lapses when access does.
  let runningMode: LocationMode | null = null;
  // While the rider was away, they may have switched location off and on, which can end it silently.
  let mayHaveLapsed = false;

  function wantedMode(isGranted: boolean): LocationMode {
    if (live.getState().phase !== 'idle') return 'ride';
    return isGranted && device.isInFront() ? 'display' : 'off';
  }

  async function applyMode(isGranted: boolean): Promise<void> {
    const mode = wantedMode(isGranted);
    const hasLapsed = !isGranted || (mayHaveLapsed && live.getState().gps !== 'good');
    if (mode !== 'off' && hasLapsed) runningMode = null;
    // Android starts a foreground service only from the front.
    const canApply = mode === 'off' || (isGranted && device.isInFront());
    if (mode === runningMode || !canApply) return;
    runningMode = null;
    mayHaveLapsed = false;
    await location.setMode(mode);
    runningMode = mode;
  }

  function settle(findAccess: () => Promise<LocationAccess>): Promise<void> {
    return enqueue(async () => {
      try {
        const access = await findAccess();
        store.setState({ access });
        await applyMode(access === 'granted');
        store.setState({ isRefused: false });
      } catch {
        store.setState({ isRefused: true });
      }
    });
  }

  device.onFrontChange(() => void (mayHaveLapsed = true));

  return {
    store,
    reconcile: () => settle(() => location.checkAccess()),
    async request() {
      store.setState({ isAsking: true });
      await settle(() => location.requestAccess());
      store.setState({ isAsking: false });
    },
    openSettings: () =>
      location
        .openSettings(store.getState().access ?? 'denied')
        .catch((error) => notices.fail(error, 'settings-not-opened')),
  };
}
