import { ARROW_MARGINS } from '../../domain/ride/arrows';
import type { Arrow, Measure, Trend } from '../../domain/ride/types';
import type { Units } from '../../domain/settings';
import { quantityOf, WAITING_FOR_GPS, withUnit, type Quantity } from '../../lib/format';

export type ArrowShape = Arrow | 'none';

export interface TrendReading extends Quantity {
  label: string;
  shape: ArrowShape;
}

export interface TrendExplanation {
  /** The part that takes the arrow's colour, such as "2.3 km/h faster". */
  lead: string;
  rest: string;
}

const WORDS = {
  speed: { label: 'Speed', up: 'faster', down: 'slower', link: 'than the' },
  elevation: { label: 'Elevation', up: 'above', down: 'below', link: 'the' },
};

const SPOKEN_ARROW = { up: ', rising', down: ', falling', flat: ', steady', none: '' };

/** The value and its arrow. `spoken` runs "24.6 kilometres per hour, rising". */
export function readTrend(measure: Measure, { value, arrow }: Trend, units: Units): TrendReading {
  const quantity = quantityOf(measure, value, units);
  const shape = value === null ? 'none' : arrow;
  const spoken = quantity.spoken + SPOKEN_ARROW[shape];
  return { ...quantity, label: WORDS[measure].label, shape, spoken };
}

export function explainTrend(
  measure: Measure,
  trends: Record<Measure, Trend>,
  units: Units,
  windowS: number,
): TrendExplanation {
  const { value, threshold, arrow } = trends[measure];
  const words = WORDS[measure];
  if (value === null) return uncoloured(WAITING_FOR_GPS);
  if (trends.speed.value === 0) return uncoloured('Standing still');
  if (threshold === null) return uncoloured('Finding the trend');

  // Large text wraps, and must not leave the "s" of "60 s" on a line of its own.
  const period = `${windowS}\u00a0s`;
  const difference = Math.abs(value - threshold);
  if (difference <= ARROW_MARGINS[measure]) return uncoloured(`Near the ${period} average`);
  const side = value > threshold ? 'up' : 'down';
  const lead = `${withUnit(quantityOf(measure, difference, units))} ${words[side]}`;
  const rest = ` ${words.link} last ${period}`;
  // While it warms up or a change waits to be confirmed, the arrow lags behind the figures.
  return arrow === side ? { lead, rest } : uncoloured(lead + rest);
}

function uncoloured(sentence: string): TrendExplanation {
  return { lead: '', rest: sentence };
}
