import { useLive } from '../../hooks/useLive';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useSteady } from '../../hooks/useSteady';
import { findWarning, type RideWarning } from './rideWarning';

/** A receiver that is warming up or under a bridge recovers sooner than this. */
const PATIENCE_MS = 20_000;

export function useRideWarning(): RideWarning | null {
  const { isUnusableNow, ...flags } = useLive((live) => ({
    isWriteFailing: live.isWriteFailing,
    isRidingWhilePaused: live.isRidingWhilePaused,
    silenceS: live.silenceS,
    isUnusableNow: live.gps === 'weak' && (live.position?.isStale ?? true),
  }));
  const isSignalUnusable = useSteady(isUnusableNow, PATIENCE_MS) && isUnusableNow;
  return findWarning({ ...useLocationStatus(), ...flags, isSignalUnusable });
}
