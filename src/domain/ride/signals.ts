import { canPoint, confirmArrow, settledArrow, trendOf, type ArrowState } from './arrows';
import { holdTone, toneFor, type Arrival, type Tone } from './beeps';
import type { History, Reading } from './rollingAverage';
import type { Beep, Measure, RideRules } from './types';

interface Signal {
  arrow: ArrowState;
  tone: Tone | null;
}

/** Both arrows, and what their beeps need to remember. */
export interface Signals extends Record<Measure, Signal> {
  /** The window that the arrows were ruled by. */
  windowS: number | null;
  epochMs: number;
  stoodAtMs: number | null;
}

const QUIET: Signal = { arrow: settledArrow('flat'), tone: null };

export const NO_SIGNALS: Signals = {
  speed: QUIET,
  elevation: QUIET,
  windowS: null,
  epochMs: 0,
  stoodAtMs: null,
};

/** Turns the arrows for `reading`, the latest of `history`. */
export function stepSignals(
  before: Signals,
  history: History,
  reading: Reading,
  rules: RideRules,
  arrival: Arrival,
): { signals: Signals; beeps: Beep[] } {
  const { epochMs } = reading;
  const windowS = rules.thresholdWindowS;
  const stoodAtMs = reading.speedMs === 0 ? epochMs : before.stoodAtMs;
  const moment = { ...arrival, epochMs, stoodAtMs, windowS };
  const beeps: Beep[] = [];

  function step(measure: Measure, isAudible: boolean): Signal {
    const last = before[measure];
    const ruled = trendOf(history, reading, measure, windowS).arrow;
    // A turn that comes from a change of window is the rider's own doing: no wait and no beep.
    if (windowS !== before.windowS || !canPoint(history, reading, measure)) {
      return { arrow: settledArrow(ruled), tone: last.tone };
    }
    const arrow = confirmArrow(last.arrow, ruled, epochMs, epochMs - before.epochMs);
    const hasTurned = arrow.shown !== last.arrow.shown;
    const tone = isAudible && hasTurned ? toneFor(ruled, last.tone, moment) : null;
    if (tone) beeps.push({ measure, direction: tone.direction });
    return { arrow, tone: tone ?? holdTone(last.tone, arrow.shown, epochMs) };
  }

  const speed = step('speed', rules.speedBeep);
  const elevation = step('elevation', rules.elevBeep);
  return { signals: { speed, elevation, windowS, epochMs, stoodAtMs }, beeps };
}
