import { distanceM } from '../geo';
import { hasLostLock, isGuess, isJump } from './gates';
import type { Rider } from './rider';
import type { Ride } from './rideState';
import { reportedSpeedMs, secondsBetween } from './speedReading';
import type { Fix } from './types';

/** After this long, one fix says little about the next. */
export const LONG_SILENCE_MS = 60_000;

/** Only a descent holds this for a minute, and a descent is fast at its ends too. */
const CARRIED_SPEED_MS = 50 / 3.6;

/** A silence in mid-ride is a tunnel, and counts. True for those that nobody rode through. */
export function breaksLine(ride: Ride, rider: Rider, fix: Fix): boolean {
  if (!hasLostLock(rider.fix, fix)) return false;
  const isLong = fix.epochMs - rider.fix.epochMs > LONG_SILENCE_MS;
  if (!ride.isJoined) return isLong;
  // Before the receiver locks on, a phone offers a cached position or guesses.
  const wasFalseStart = isGuess(rider.fix) || (isLong && rider.sinceMs === rider.fix.epochMs);
  if (wasFalseStart && ride.segment === 0 && ride.tally.distanceM === 0) return true;
  return isLong && wasCarried(rider, fix);
}

/** As on a train. A jump is left to the gates, since it may be one false fix. */
function wasCarried({ fix: from, speed }: Rider, to: Fix): boolean {
  const acrossSpeedMs = distanceM(from, to) / secondsBetween(from, to);
  const endSpeedMs = Math.max(speed?.speedMs ?? 0, reportedSpeedMs(to) ?? 0);
  return acrossSpeedMs > Math.max(CARRIED_SPEED_MS, 2 * endSpeedMs) && !isJump(from, to);
}
