import type { Stat } from '../../components/ui/StatGrid';
import type { Units } from '../../domain/settings';
import type { RideSums } from '../../domain/track';
import {
  countOf,
  formatNumber,
  quantityOf,
  twoDigits,
  withUnit,
  type Quantity,
} from '../../lib/format';

const WHOLE_UNITS_FROM_M = 100_000;

function roughDistance(distanceM: number, units: Units): Quantity {
  const decimals = distanceM > 0 && distanceM < WHOLE_UNITS_FROM_M ? 1 : 0;
  return quantityOf('distance', distanceM, units, decimals);
}

function roughDuration(totalS: number): Quantity {
  const wholeMinutes = Math.round(totalS / 60);
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  const spoken = countOf(minutes, 'minute');
  if (hours === 0) return { value: String(minutes), unit: 'min', spoken };
  return {
    value: `${hours} h ${twoDigits(minutes)}`,
    unit: '',
    spoken: `${countOf(hours, 'hour')} ${spoken}`,
  };
}

export function monthStats({ distanceM, elapsedTimeS, rideCount }: RideSums, units: Units): Stat[] {
  const rides = formatNumber(rideCount);
  return [
    { label: 'This month', ...roughDistance(distanceM, units) },
    { label: 'Time', ...roughDuration(elapsedTimeS) },
    { label: 'Rides', value: rides, unit: '', spoken: rides },
  ];
}

/** Empty for a month that holds only imports. */
export function monthCaption({ distanceM, rideCount }: RideSums, units: Units): string {
  if (rideCount === 0) return '';
  return `${countOf(rideCount, 'ride')} · ${withUnit(roughDistance(distanceM, units))}`;
}
