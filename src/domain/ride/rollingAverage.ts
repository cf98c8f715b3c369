import { SETTING_RANGES } from '../settings';
import type { RidePoint } from '../track';
import type { Measure } from './types';

/** The longest window, so that a rider can widen theirs and see the effect at once. */
export const HISTORY_S = SETTING_RANGES.thresholdWindowS.max;

/**
 * Values are summed in whole thousandths. Such sums are exact, so an average comes out the same
 * to the last bit wherever the replay of a ride began.
 */
const PARTS_PER_UNIT = 1000;

interface Sample {
  epochMs: number;
  parts: number;
  /** The running integral of the value over time. */
  area: number;
}

export type Reading = Pick<RidePoint, 'epochMs' | 'segment' | 'speedMs' | 'altM'>;

/** The last `HISTORY_S` seconds of one segment. */
export interface History extends Record<Measure, readonly Sample[]> {
  segment: number | null;
}

export const NO_HISTORY: History = { segment: null, speed: [], elevation: [] };

/** Readings come oldest first. A new segment starts afresh. */
export function extendHistory(history: History, reading: Reading): History {
  const { speed, elevation } = reading.segment === history.segment ? history : NO_HISTORY;
  return {
    segment: reading.segment,
    speed: extend(speed, reading.epochMs, reading.speedMs),
    elevation: extend(elevation, reading.epochMs, reading.altM),
  };
}

/**
 * The arrow's threshold: the time-weighted average over the window that ends at the latest
 * reading. Each value stands for the time since the one before it.
 */
export function rollingAverage(history: History, measure: Measure, windowS: number): number | null {
  const samples = history[measure];
  const first = samples[0];
  const last = samples[samples.length - 1];
  if (!first || !last) return null;
  const fromMs = Math.max(first.epochMs, last.epochMs - windowS * 1000);
  if (fromMs >= last.epochMs) return last.parts / PARTS_PER_UNIT;
  const edge = samples[indexAtOrAfter(samples, fromMs)] ?? last;
  const area = last.area - edge.area + edge.parts * (edge.epochMs - fromMs);
  return area / (last.epochMs - fromMs) / PARTS_PER_UNIT;
}

export function historySpanS(history: History, measure: Measure): number {
  const samples = history[measure];
  return ((samples[samples.length - 1]?.epochMs ?? 0) - (samples[0]?.epochMs ?? 0)) / 1000;
}

function extend(samples: readonly Sample[], epochMs: number, value: number | null): Sample[] {
  const kept = samples.slice(indexAtOrAfter(samples, epochMs - HISTORY_S * 1000));
  if (value === null) return kept;
  const parts = Math.round(value * PARTS_PER_UNIT);
  const last = kept[kept.length - 1];
  kept.push({ epochMs, parts, area: last ? last.area + parts * (epochMs - last.epochMs) : 0 });
  return kept;
}

function indexAtOrAfter(samples: readonly Sample[], epochMs: number): number {
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((samples[middle]?.epochMs ?? Infinity) < epochMs) low = middle + 1;
    else high = middle;
  }
  return low;
}
