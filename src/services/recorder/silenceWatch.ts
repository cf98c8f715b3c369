import type { Clock, Device } from '../ports/device';

/** Longer than nearly any tunnel takes, so the likely cause is the phone's battery saver. */
const LONG_SILENCE_MS = 180_000;

/** Notices when the system stops delivering fixes to a ride in the background. */
export interface SilenceWatch {
  /** Fixes are expected from this instant on, or not at all. */
  expectFrom(epochMs: number | null): void;
  hear(epochMs: number): void;
  longestS(): number | null;
  forget(): void;
}

export function createSilenceWatch(device: Device, clock: Clock): SilenceWatch {
  let heardEpochMs: number | null = null;
  let hiddenEpochMs = device.isInFront() ? Infinity : -Infinity;
  let longestMs = 0;

  function hear(epochMs: number): void {
    if (heardEpochMs === null) return;
    longestMs = Math.max(longestMs, epochMs - Math.max(heardEpochMs, hiddenEpochMs));
    heardEpochMs = Math.max(heardEpochMs, epochMs);
  }

  device.onFrontChange((isInFront) => {
    hear(clock.now());
    hiddenEpochMs = isInFront ? Infinity : clock.now();
  });

  return {
    hear,
    expectFrom: (epochMs) => void (heardEpochMs = epochMs),
    longestS: () => (longestMs >= LONG_SILENCE_MS ? longestMs / 1000 : null),
    forget: () => void (longestMs = 0),
  };
}
