import type { LiveFigures, Measure } from '../../domain/ride/types';
import type { Units } from '../../domain/settings';
import type { Totals } from '../../domain/track';
import { quantityOf, withUnit, type Quantity } from '../../lib/format';
import {
  explainTrend,
  readTrend,
  type ArrowShape,
  type TrendExplanation,
} from '../arrows/trendReading';

export interface TrendHeading extends Quantity, TrendExplanation {
  label: string;
  shape: ArrowShape | null;
  /** What the dashed line is, and where it stands now. */
  legend: string;
  threshold: string | null;
  spokenLegend: string;
}

const RECAPS = {
  speed: {
    label: 'Average speed',
    main: 'avgSpeedMs',
    aside: 'maxSpeedMs',
    rest: ' at the fastest',
  },
  elevation: { label: 'Elevation gain', main: 'elevGainM', aside: 'elevLossM', rest: ' descended' },
} satisfies Record<
  Measure,
  { label: string; main: keyof Totals; aside: keyof Totals; rest: string }
>;

/** After Stop the live value has left the chart behind, so the heading sums up the ride instead. */
export function headTrend(
  measure: Measure,
  live: LiveFigures,
  units: Units,
  windowS: number,
): TrendHeading {
  const legend = `${windowS} s average`;
  const dashedLine = `Dashed line, ${windowS} second average`;
  if (live.phase === 'idle') {
    const { label, main, aside, rest } = RECAPS[measure];
    return {
      ...quantityOf(measure, live.totals[main], units),
      label,
      shape: null,
      lead: withUnit(quantityOf(measure, live.totals[aside], units)),
      rest,
      legend,
      threshold: null,
      spokenLegend: dashedLine,
    };
  }
  const threshold = quantityOf(measure, live[measure].threshold, units);
  return {
    ...readTrend(measure, live[measure], units),
    ...explainTrend(measure, live, units, windowS),
    legend,
    threshold: withUnit(threshold),
    spokenLegend: `${dashedLine}, ${threshold.spoken}`,
  };
}
