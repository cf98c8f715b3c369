/** A time that is further than this on the wrong side of another comes from a wrong clock. */
export const CLOCK_TOLERANCE_MS = 10_000;

/** Any more, and fixes a second apart would go stale before the next one came. */
const HARMLESS_LAG_MS = 3500;

/** A late batch arrives all at once; only a wrong clock stays off by the same amount this long. */
const PROOF_MS = 3000;

/**
 * How the receiver's timestamps relate to the phone's clock, which a rider may have set by hand.
 * It only judges a fix's age. Timestamps stay as they are, so a wrong guess loses nothing.
 */
export interface ClockSkew {
  /** Added to a fix's timestamp, this gives the phone's time. */
  offsetMs: number;
  /** A run of fixes that agree on another offset. */
  rival: { offsetMs: number; sinceMs: number; newestStampMs: number } | null;
}

export const NO_SKEW: ClockSkew = { offsetMs: 0, rival: null };

export function observeSkew(skew: ClockSkew, stampMs: number, nowMs: number): ClockSkew {
  const { offsetMs, rival } = skew;
  const lagMs = nowMs - stampMs;
  if (Math.abs(lagMs - offsetMs) <= HARMLESS_LAG_MS) return { offsetMs, rival: null };
  if (!rival || Math.abs(lagMs - rival.offsetMs) > HARMLESS_LAG_MS) {
    return { offsetMs, rival: { offsetMs: lagMs, sinceMs: nowMs, newestStampMs: stampMs } };
  }
  if (stampMs <= rival.newestStampMs) return skew;
  // Delivery only ever adds to the lag, so the least one seen is nearest the truth.
  const leastLagMs = Math.min(lagMs, rival.offsetMs);
  return nowMs - rival.sinceMs >= PROOF_MS
    ? { offsetMs: leastLagMs, rival: null }
    : { offsetMs, rival: { ...rival, offsetMs: leastLagMs, newestStampMs: stampMs } };
}

/** Once accepted, such a fix would make every true one seem older than the last. */
export function isFromTheFuture({ offsetMs }: ClockSkew, stampMs: number, nowMs: number): boolean {
  return stampMs + Math.min(offsetMs, 0) - nowMs > CLOCK_TOLERANCE_MS;
}
