import { millisecondsInDay } from 'date-fns/constants';
import { getTimes } from 'suncalc';
import type { LatLon } from '../geo';

export interface Daylight {
  isDay: boolean;
  /** The next sunset or sunrise. Null in a polar day or night that lasts beyond tomorrow. */
  changeEpochMs: number | null;
}

/** Works in solar days, so the phone's time zone plays no part. */
export function daylightAt({ lat, lon }: LatLon, epochMs: number): Daylight {
  const today = getTimes(new Date(epochMs), lat, lon);
  const tomorrow = getTimes(new Date(epochMs + millisecondsInDay), lat, lon);
  for (const { sunrise, sunset } of [today, tomorrow]) {
    if (sunrise && +sunrise > epochMs) return { isDay: false, changeEpochMs: +sunrise };
    if (sunset && +sunset > epochMs) return { isDay: true, changeEpochMs: +sunset };
  }
  return { isDay: tomorrow.alwaysUp === true, changeEpochMs: null };
}
