import type { Arrow, Measure, Trend } from '../../domain/ride/types';
import type { Units } from '../../domain/settings';
import { quantityOf, withUnit, type Quantity } from '../../lib/format';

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
  speed: { label: 'Speed', up: 'faster', down: 'slower', link: 'than the', flat: 'Steady' },
  elevation: { label: 'Elevation', up: 'above', down: 'below', link: 'the', flat: 'Level' },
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
  { value, threshold, arrow }: Trend,
  units: Units,
  windowS: number,
): TrendExplanation {
  const words = WORDS[measure];
  if (value === null) return { lead: '', rest: 'Waiting for GPS' };
  if (measure === 'speed' && value === 0) return { lead: '', rest: 'Standing still' };
  if (threshold === null) return { lead: '', rest: 'Finding the trend' };
  const lead = value - threshold;
  // While a change waits to be confirmed, the arrow can briefly point against the figures.
  if (arrow !== (lead > 0 ? 'up' : 'down')) {
    return { lead: '', rest: `${words.flat} over the last ${windowS} s` };
  }
  const amount = withUnit(quantityOf(measure, Math.abs(lead), units));
  return { lead: `${amount} ${words[arrow]}`, rest: ` ${words.link} last ${windowS} s` };
}
