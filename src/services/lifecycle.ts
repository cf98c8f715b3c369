import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationControl } from './locationControl';
import type { Notices } from './notices';
import type { Device } from './ports/device';
import type { LocationSource } from './ports/location';
import type { Recorder } from './recorder/types';
import type { SettingsService } from './settings';

/** Twice a second, so that the elapsed time never skips one. */
const TICK_MS = 500;

/** The system sends no word when location is switched off or on, so silence is looked into. */
const ACCESS_POLL_MS = 3000;

type ScreenTask = () => Promise<void> | void;

export interface Lifecycle {
  front: StoreApi<{ isInFront: boolean }>;
  /** Registers start-up work that only a screen needs. The splash waits for it, so keep it short. */
  beforeFirstScreen(task: ScreenTask): void;
  /** Resolves when the app can be shown. Rejects if storage will not open; call it again to retry. */
  openScreen(): Promise<void>;
}

interface Needs {
  location: LocationSource;
  device: Device;
  notices: Notices;
  settings: SettingsService;
  recorder: Recorder;
  locationControl: LocationControl;
}

export function createLifecycle(needs: Needs): Lifecycle {
  const { location, device, notices, settings, recorder, locationControl } = needs;
  const front = createStore(() => ({ isInFront: device.isInFront() }));
  const screenTasks: ScreenTask[] = [];
  let timers: ReturnType<typeof setInterval>[] = [];

  function matchPhone(): Promise<void> {
    void device.keepScreenOn(recorder.live.getState().phase === 'recording');
    return locationControl.reconcile();
  }

  function pollAccess(): void {
    const { access, isRefused } = locationControl.store.getState();
    const isFlowing = access === 'granted' && !isRefused && recorder.live.getState().gps === 'good';
    if (!isFlowing) void locationControl.reconcile();
  }

  function runTimersInFront(): void {
    timers.forEach(clearInterval);
    recorder.refresh();
    timers = front.getState().isInFront
      ? [setInterval(recorder.refresh, TICK_MS), setInterval(pollAccess, ACCESS_POLL_MS)]
      : [];
  }

  // Location is left alone until it is known whether a ride is open.
  const launch = onceItWorks(async () => {
    await settings.load();
    await recorder.restore();
    recorder.live.subscribe((now, before) => now.phase !== before.phase && void matchPhone());
    front.subscribe(() => void matchPhone());
    void matchPhone();
  });

  const openScreen = onceItWorks(async () => {
    await launch();
    await recorder.meetRider();
    await Promise.all([matchPhone(), ...screenTasks.map(runScreenTask)]);
    settings.store.subscribe(recorder.refresh);
    front.subscribe(runTimersInFront);
    runTimersInFront();
    // Android reports a lapsed "Only this time" as denied, and never prompts after a firm refusal.
    const { access } = locationControl.store.getState();
    if (access === 'unasked' || access === 'denied') void locationControl.request();
  });

  async function runScreenTask(task: ScreenTask): Promise<void> {
    try {
      await task();
    } catch (error) {
      notices.fail(error, 'not-loaded');
    }
  }

  device.onFrontChange((isInFront) => front.setState({ isInFront }));
  // While storage will not open there is no ride to add to; the screen reports that failure.
  location.deliverTo((fixes) =>
    launch().then(
      () => recorder.take(fixes),
      () => undefined,
    ),
  );

  return { front, beforeFirstScreen: (task) => void screenTasks.push(task), openScreen };
}

function onceItWorks(work: () => Promise<void>): () => Promise<void> {
  let attempt: Promise<void> | undefined;
  return () =>
    (attempt ??= work().catch((error) => {
      attempt = undefined;
      throw error;
    }));
}
