import { secondsInHour } from 'date-fns/constants';
import type { Units } from '../domain/settings';

/** How an SI value is shown in one system of units. */
export interface Scale {
  perSi: number;
  unit: string;
  spokenUnit: string;
  decimals: number;
}

export type Dimension = 'speed' | 'distance' | 'elevation';

const METRES_PER_MILE = 1609.344;

export const KG_PER_POUND = 0.45359237;

export const SCALES: Record<Dimension, Record<Units, Scale>> = {
  speed: {
    metric: { perSi: 3.6, unit: 'km/h', spokenUnit: 'kilometres per hour', decimals: 1 },
    imperial: {
      perSi: secondsInHour / METRES_PER_MILE,
      unit: 'mph',
      spokenUnit: 'miles per hour',
      decimals: 1,
    },
  },
  distance: {
    metric: { perSi: 1 / 1000, unit: 'km', spokenUnit: 'kilometres', decimals: 2 },
    imperial: { perSi: 1 / METRES_PER_MILE, unit: 'mi', spokenUnit: 'miles', decimals: 2 },
  },
  elevation: {
    metric: { perSi: 1, unit: 'm', spokenUnit: 'metres', decimals: 0 },
    imperial: { perSi: 1 / 0.3048, unit: 'ft', spokenUnit: 'feet', decimals: 0 },
  },
};
