import type { Slot } from './periods';

export interface CalorieBar extends Slot {
  kcal: number;
}

export interface CalorieSummary {
  totalKcal: number;
  bestKcal: number;
  /** How many bars have any calories. */
  activeCount: number;
  /** How many bars have begun. Days yet to come must not drag an average down. */
  begunCount: number;
}

export function summarise(bars: readonly CalorieBar[], nowMs: number): CalorieSummary {
  return {
    totalKcal: bars.reduce((sum, { kcal }) => sum + kcal, 0),
    bestKcal: Math.max(0, ...bars.map(({ kcal }) => kcal)),
    activeCount: bars.filter(({ kcal }) => kcal > 0).length,
    begunCount: bars.filter(({ startEpochMs, kcal }) => startEpochMs <= nowMs || kcal > 0).length,
  };
}
