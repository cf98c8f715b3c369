import { secondsInHour } from 'date-fns/constants';
import type { Range } from '../numbers';

export interface Axis extends Range {
  ticks: number[];
}

/** Data on both sides of zero needs a section for each. */
const MIN_SECTIONS = 2;

const CLOCK_STEPS_S = [15, 30, 60, 120, 300, 600, 900, 1800];

/** The smallest of 1, 2 or 5 times a power of ten that is at least `least`. */
export function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((digit) => digit * power >= least) ?? 10);
}

/** The same for a duration, where round means quarters and halves of minutes and hours. */
export function clockStepS(leastS: number): number {
  return (
    CLOCK_STEPS_S.find((stepS) => stepS >= leastS) ??
    secondsInHour * roundStep(Math.max(1, leastS / secondsInHour))
  );
}

export function ticksWithin({ min, max }: Range, step: number): number[] {
  const first = Math.ceil(min / step);
  const length = Math.floor(max / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

/** The tightest axis of whole, round numbers that holds `data`. */
export function roundAxis(data: Range, maxSections: number): Axis {
  const sections = Math.max(MIN_SECTIONS, maxSections);
  const finest = roundStep(Math.max(1, (data.max - data.min) / sections));
  for (let step = finest; ; step = roundStep(step * 1.5)) {
    const min = Math.floor(data.min / step) * step;
    const max = Math.max(Math.ceil(data.max / step) * step, min + step);
    if (max - min > sections * step) continue;
    return { min, max, ticks: ticksWithin({ min, max }, step) };
  }
}

/** Widens a range about its middle, so that noise does not look like hills. It stays above zero if it was. */
export function widen({ min, max }: Range, leastSize: number): Range {
  if (max - min >= leastSize) return { min, max };
  const from = Math.max((min + max - leastSize) / 2, min < 0 ? -Infinity : 0);
  return { min: from, max: from + leastSize };
}
