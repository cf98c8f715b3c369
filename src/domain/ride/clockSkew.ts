/** Delivery delays and ordinary clock error stay within this. */
export const CLOCK_TOLERANCE_MS = 10_000;

/** A late batch arrives all at once; only a wrong clock stays off by the same amount this long. */
const PROOF_MS = 3000;

/** How the receiver's timestamps relate to the phone's clock, which a rider may have set by hand. */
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
  if (Math.abs(lagMs - offsetMs) <= CLOCK_TOLERANCE_MS) return { offsetMs, rival: null };
  if (!rival || Math.abs(lagMs - rival.offsetMs) > CLOCK_TOLERANCE_MS) {
    return { offsetMs, rival: { offsetMs: lagMs, sinceMs: nowMs, newestStampMs: stampMs } };
  }
  if (stampMs <= rival.newestStampMs) return skew;
  // Delivery only ever adds to the lag, so the least one seen is nearest the truth.
  const leastLagMs = Math.min(lagMs, rival.offsetMs);
  return nowMs - rival.sinceMs >= PROOF_MS
    ? { offsetMs: leastLagMs, rival: null }
    : { offsetMs, rival: { ...rival, offsetMs: leastLagMs, newestStampMs: stampMs } };
}
