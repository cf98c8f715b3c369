import { secondsInHour } from 'date-fns/constants';
import type { Units } from '../domain/settings';
import { KG_PER_POUND, SCALES, type Dimension } from './units';

/** A figure, ready to show and to read aloud. */
export interface Quantity {
  value: string;
  unit: string;
  spoken: string;
}

export const DASH = '—';

export const WAITING_FOR_GPS = 'Waiting for GPS';

const NO_READING = 'no reading';

/** "1,234.56" or "−3". Written out because Intl differs between the phones' engines. */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const grouped = digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && Number(digits) > 0 ? `−${grouped}` : grouped;
}

export function quantityOf(
  dimension: Dimension,
  siValue: number | null,
  units: Units,
  decimals: number = SCALES[dimension][units].decimals,
): Quantity {
  const { perSi, unit, spokenUnit } = SCALES[dimension][units];
  if (siValue === null) return { value: DASH, unit, spoken: NO_READING };
  const value = formatNumber(siValue * perSi, decimals);
  return { value, unit, spoken: `${value} ${spokenUnit}` };
}

export function energyOf(kcal: number): Quantity {
  const value = formatNumber(kcal);
  return { value, unit: 'kcal', spoken: `${value} kilocalories` };
}

export function tallyOf(count: number): Quantity {
  const value = formatNumber(count);
  return { value, unit: '', spoken: value };
}

/** "52:07", or "1:08:12" from the first hour on. */
export function durationOf(totalS: number | null): Quantity {
  if (totalS === null) return { value: DASH, unit: '', spoken: NO_READING };
  // Sums of fractions of a second can fall a hair short of the whole second that they make.
  const wholeS = Math.floor(totalS + 1e-6);
  const hours = Math.floor(wholeS / secondsInHour);
  const minutes = Math.floor(wholeS / 60) % 60;
  const seconds = wholeS % 60;
  const spoken = `${countOf(minutes, 'minute')} ${countOf(seconds, 'second')}`;
  if (hours === 0) return { value: `${minutes}:${twoDigits(seconds)}`, unit: '', spoken };
  return {
    value: `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`,
    unit: '',
    spoken: `${countOf(hours, 'hour')} ${spoken}`,
  };
}

/** "24.6 km/h", for use inside a sentence. */
export function withUnit({ value, unit }: Quantity): string {
  return `${value} ${unit}`.trimEnd();
}

/** "1 ride", "2 rides". */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "1 h 05": a bare "1:05" could be minutes or hours. */
export function formatHoursAndMinutes(hours: number, minutes: number): string {
  return `${hours} h ${twoDigits(minutes)}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The local time of day, such as "09:14". */
export function formatTimeOfDay(instant: string | number | Date): string {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** "72.5 kg" or "160 lb". */
export function formatWeight(weightKg: number, units: Units): string {
  return units === 'metric' ? `${weightKg} kg` : `${formatNumber(weightKg / KG_PER_POUND)} lb`;
}
