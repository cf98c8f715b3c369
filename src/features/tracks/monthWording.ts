import type { Stat } from '../../components/ui/StatGrid';
import type { Units } from '../../domain/settings';
import type { RideSums } from '../../domain/track';
import {
  countOf,
  formatHoursAndMinutes,
  quantityOf,
  tallyOf,
  withUnit,
  type Quantity,
} from '../../lib/format';

const WHOLE_UNITS_FROM_M = 100_000;

function monthDistance(distanceM: number, units: Units): Quantity {
  const decimals = distanceM > 0 && distanceM < WHOLE_UNITS_FROM_M ? 1 : 0;
  return quantityOf('distance', distanceM, units, decimals);
}

function monthDuration(totalS: number): Quantity {
  const wholeMinutes = Math.round(totalS / 60);
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  const spoken = countOf(minutes, 'minute');
  if (hours === 0) return { value: String(minutes), unit: 'min', spoken };
  return {
    value: formatHoursAndMinutes(hours, minutes),
    unit: '',
    spoken: `${countOf(hours, 'hour')} ${spoken}`,
  };
}

export function monthStats({ distanceM, elapsedTimeS, rideCount }: RideSums, units: Units): Stat[] {
  return [
    { label: 'This month', ...monthDistance(distanceM, units) },
    { label: 'Time', ...monthDuration(elapsedTimeS) },
    { label: 'Rides', ...tallyOf(rideCount) },
  ];
}

/** Empty for a month that holds only imports. */
export function monthCaption({ distanceM, rideCount }: RideSums, units: Units): string {
  if (rideCount === 0) return '';
  return `${countOf(rideCount, 'ride')} · ${withUnit(monthDistance(distanceM, units))}`;
}
