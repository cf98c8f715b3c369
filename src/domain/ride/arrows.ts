import { historySpanS, rollingAverage, type History, type Reading } from './rollingAverage';
import type { Arrow, Measure, Trend } from './types';

/** How far above or below its threshold a value must be, in m/s and in metres. */
export const ARROW_MARGINS: Record<Measure, number> = { speed: 0.3, elevation: 2 };

/** A shorter average is no threshold. */
const WARM_UP_S = 5;

/** A rise or fall is news, so it is confirmed sooner than its end. No change waits longer. */
const CONFIRM_MS: Record<Arrow, number> = { up: 1000, down: 1000, flat: 2000 };

/** Fixes that are nominally a second apart vary by this much. */
const JITTER_MS = 250;

export interface ArrowState {
  shown: Arrow;
  /** Since when the rule has said otherwise. */
  disputedSinceMs: number | null;
}

export function settledArrow(shown: Arrow): ArrowState {
  return { shown, disputedSinceMs: null };
}

/** The rule itself, on the latest reading of `history`. */
export function trendOf(
  history: History,
  reading: Pick<Reading, 'speedMs' | 'altM'>,
  measure: Measure,
  windowS: number,
): Trend {
  const value = measure === 'speed' ? reading.speedMs : reading.altM;
  const threshold = value === null ? null : rollingAverage(history, measure, windowS);
  if (value === null || threshold === null || !canPoint(history, reading, measure))
    return { value, threshold, arrow: 'flat' };
  if (value - threshold > ARROW_MARGINS[measure]) return { value, threshold, arrow: 'up' };
  return { value, threshold, arrow: threshold - value > ARROW_MARGINS[measure] ? 'down' : 'flat' };
}

/** An arrow is flat, with no wait, at a standstill and until there is enough to compare. */
export function canPoint(
  history: History,
  reading: Pick<Reading, 'speedMs'>,
  measure: Measure,
): boolean {
  return Boolean(reading.speedMs) && historySpanS(history, measure) >= WARM_UP_S;
}

/** Lets a change wait for another fix, if one can be expected before the wait is up. */
export function confirmArrow(
  state: ArrowState,
  ruled: Arrow,
  epochMs: number,
  stepMs: number,
): ArrowState {
  const disputedSinceMs = state.disputedSinceMs ?? epochMs;
  const canWait = epochMs + stepMs - disputedSinceMs < CONFIRM_MS[ruled] + JITTER_MS;
  return ruled !== state.shown && canWait
    ? { shown: state.shown, disputedSinceMs }
    : settledArrow(ruled);
}

/** The wait also ends by the clock, when the expected fix does not come. */
export function shownArrow(
  { shown, disputedSinceMs }: ArrowState,
  ruled: Arrow,
  nowMs: number,
): Arrow {
  return disputedSinceMs !== null && nowMs - disputedSinceMs >= CONFIRM_MS.flat ? ruled : shown;
}
