import type { Fix } from '../../src/domain/ride/types';
import type { Script } from './rides';

/** What the receiver reports, or a button that the rider of a recording pressed. */
type RiderEvent = Fix | 'pause' | 'resume';

export interface Rider {
  /** Rides on for the second that ends at `nowMs`. */
  ride(nowMs: number): RiderEvent[];
  /** Stands where the ride has got to. */
  wait(nowMs: number): Fix[];
  /** The script's time at the next second of riding. */
  rideMs(): number;
  share(): number;
}

export function createRider({ fixes, isLoop }: Script, fromMs = 0): Rider {
  let rideMs = fromMs;
  let next = fixes.findLastIndex((fix) => fix.epochMs <= fromMs - 1000) + 1;

  function wait(nowMs: number): Fix[] {
    const here = fixes[Math.max(0, next - 1)];
    return here ? [{ ...here, epochMs: nowMs, speedMs: 0, courseDeg: null }] : [];
  }

  function ride(nowMs: number): RiderEvent[] {
    if (next === fixes.length) return wait(nowMs);
    const events: RiderEvent[] = [];
    for (let fix = fixes[next]; fix && fix.epochMs <= rideMs; fix = fixes[++next]) {
      if ((fixes[next - 1] ?? fix).segment !== fix.segment) events.push('resume');
      events.push({ ...fix, epochMs: nowMs - (rideMs - fix.epochMs) });
      if ((fixes[next + 1] ?? fix).segment !== fix.segment) events.push('pause');
    }
    rideMs += 1000;
    if (isLoop && next === fixes.length) [rideMs, next] = [0, 0];
    return events;
  }

  return { ride, wait, rideMs: () => rideMs, share: () => next / fixes.length };
}
