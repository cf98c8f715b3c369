import {
  clockTimeOf,
  interruptRide,
  pauseRide,
  resumeRide,
  stepRide,
  type Ride,
} from '../../domain/ride/ride';

/** After this long with no stored fix, a relaunched process counts the wait as dead time. */
const DEAD_TIME_MS = 60_000;

/** A screen this soon after launch means that the rider opened the app, though a fix came first. */
const COLD_START_MS = 10_000;

/** Keeps dead time out of a restored ride, from the launch until the rider opens the app. */
export interface Relaunch {
  step: typeof stepRide;
  /** The ride paused for the rider to resume or save, or null if it is already well under way. */
  offer(ride: Ride, nowMs: number): Ride | null;
}

export function createRelaunch(launchEpochMs: number, lastStoredEpochMs: number): Relaunch {
  let lastEpochMs = lastStoredEpochMs;
  let hasCarriedOn = false;

  return {
    step(before, fix, rules, nowMs) {
      if (hasCarriedOn) return stepRide(before, fix, rules, nowMs);
      const takenAtMs = clockTimeOf(before, fix, nowMs);
      const waitMs = fix.epochMs - lastEpochMs;
      if (waitMs > 0) lastEpochMs = fix.epochMs;
      const wasDead = waitMs > DEAD_TIME_MS && before.phase === 'recording';
      const ride = wasDead ? resumeRide(interruptRide(before), takenAtMs) : before;
      // The system kept this fix from before the kill, so it must not bring the ride's clock to now.
      if (nowMs - takenAtMs > DEAD_TIME_MS) {
        return { ...stepRide(ride, fix, rules, Math.max(ride.clockMs, takenAtMs)), beeps: [] };
      }
      hasCarriedOn = waitMs > 0;
      return stepRide(ride, fix, rules, nowMs);
    },
    offer(ride, nowMs) {
      if (!hasCarriedOn) return interruptRide(ride);
      return nowMs - launchEpochMs > COLD_START_MS ? null : pauseRide(ride, nowMs);
    },
  };
}
