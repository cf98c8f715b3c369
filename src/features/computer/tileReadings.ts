import { secondsInHour } from 'date-fns/constants';
import type { LiveFigures } from '../../domain/ride/types';
import type { Units } from '../../domain/settings';
import type { Totals } from '../../domain/track';
import {
  durationOf,
  energyOf,
  formatNumber,
  formatWeight,
  quantityOf,
  withUnit,
  type Quantity,
} from '../../lib/format';

interface TileFacts {
  totals: Totals;
  units: Units;
  weightKg: number;
}

export interface TileReading extends Quantity {
  label: string;
  note: string;
}

export const TOTAL_TILES = {
  distance: ({ totals, units }) => ({
    label: 'Distance',
    ...quantityOf('distance', totals.distanceM, units),
    note: 'This ride',
  }),
  elapsed: ({ totals }) => ({
    label: 'Elapsed time',
    ...durationOf(totals.elapsedTimeS),
    note: `${durationOf(totals.movingTimeS).value} moving`,
  }),
  averageSpeed: ({ totals, units }) => ({
    label: 'Average speed',
    ...quantityOf('speed', totals.avgSpeedMs, units),
    note: 'While moving',
  }),
  maxSpeed: ({ totals, units }) => ({
    label: 'Max speed',
    ...quantityOf('speed', totals.maxSpeedMs, units),
    note: 'Best 3 s',
  }),
  calories: ({ totals, units, weightKg }) => ({
    label: 'Calories',
    ...energyOf(totals.caloriesKcal),
    note: `${withUnit(energyOf(kcalPerHour(totals)))} an hour\nEstimated for ${formatWeight(weightKg, units)}`,
  }),
} satisfies Record<string, (facts: TileFacts) => TileReading>;

function kcalPerHour({ caloriesKcal, movingTimeS }: Totals): number {
  return movingTimeS > 0 ? (caloriesKcal * secondsInHour) / movingTimeS : 0;
}

/** "−3% · 184 m climbed". */
export function describeClimb({ totals, gradientPct }: LiveFigures, units: Units): string {
  const climbed = `${withUnit(quantityOf('elevation', totals.elevGainM, units))} climbed`;
  if (gradientPct === null) return climbed;
  return `${gradientPct >= 0.5 ? '+' : ''}${formatNumber(gradientPct)}% · ${climbed}`;
}
