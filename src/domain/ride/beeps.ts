import type { Arrow, Beep } from './types';

const BEEP_INTERVAL_MS = 5000;

/** A beep for an older fix would describe a moment that has passed. */
const LATEST_BEEP_MS = 3000;

/** Until half the window is new, an arrow that returns tells the same story: it only flickered. */
const FLICKER_SHARE_OF_WINDOW = 0.5;

/** Getting back up to speed after a stop sweeps the arrows about, and is no news to the rider. */
const PULLING_AWAY_MS = 15_000;

/** The last tone that one arrow played. */
export interface Tone {
  direction: Beep['direction'];
  playedAtMs: number;
  /** When the arrow last pointed that way. */
  heldAtMs: number;
}

/** When a fix came by the phone's clock, and how old it was by then. */
export interface Arrival {
  nowMs: number;
  ageMs: number;
}

interface Moment extends Arrival {
  /** The time of the fix. */
  epochMs: number;
  /** When the rider last stood still. */
  stoodAtMs: number | null;
  windowS: number;
}

/** The tone for an arrow that has just turned, or null when it turns in silence. */
export function toneFor(
  direction: Arrow,
  last: Tone | null,
  { epochMs, nowMs, ageMs, stoodAtMs, windowS }: Moment,
): Tone | null {
  if (direction === 'flat' || ageMs > LATEST_BEEP_MS) return null;
  if (stoodAtMs !== null && epochMs - stoodAtMs < PULLING_AWAY_MS) return null;
  if (last && nowMs - last.playedAtMs < BEEP_INTERVAL_MS) return null;
  const flickerMs = FLICKER_SHARE_OF_WINDOW * windowS * 1000;
  if (last?.direction === direction && epochMs - last.heldAtMs < flickerMs) return null;
  return { direction, playedAtMs: nowMs, heldAtMs: epochMs };
}

export function holdTone(last: Tone | null, shown: Arrow, epochMs: number): Tone | null {
  return last?.direction === shown ? { ...last, heldAtMs: epochMs } : last;
}
