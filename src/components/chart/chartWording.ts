import { secondsInHour } from 'date-fns/constants';
import type { ChartPoint } from '../../domain/chart/peakSummary';
import type { Units } from '../../domain/settings';
import {
  durationOf,
  formatHoursAndMinutes,
  quantityOf,
  withUnit,
  type Quantity,
} from '../../lib/format';
import { SCALES } from '../../lib/units';
import type { ChartData } from './chartLayout';

const TITLES = { speed: 'Speed chart', elevation: 'Elevation chart' };

/** "30 s", "15 min" or "1 h 30". */
export function timeTickLabel(atS: number, stepS: number): string {
  if (atS === 0) return '0';
  if (stepS < 60) return `${atS} s`;
  const hours = Math.floor(atS / secondsInHour);
  const minutes = (atS / 60) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : formatHoursAndMinutes(hours, minutes);
}

export function distanceTickLabel(atM: number, units: Units): string {
  const { perSi, unit } = SCALES.distance[units];
  return atM === 0 ? '0' : `${Number((atM * perSi).toFixed(3))} ${unit}`;
}

function positionOf({ along, units }: ChartData, x: number): Quantity {
  return along === 'time' ? durationOf(x) : quantityOf('distance', x, units);
}

interface PointReading {
  value: string;
  position: string;
  threshold: string | null;
}

export function readPoint(data: ChartData, { x, y, threshold }: ChartPoint): PointReading {
  const shown = (value: number): string => withUnit(quantityOf(data.measure, value, data.units));
  return {
    value: shown(y),
    position: ` at ${withUnit(positionOf(data, x))}`,
    threshold: threshold === undefined ? null : `Average ${shown(threshold)}`,
  };
}

/** What a screen reader says in place of the picture. */
export function describeChart(data: ChartData): string {
  const { measure, points, units, xRange } = data;
  const last = points[points.length - 1];
  if (!last) return `${TITLES[measure]}, empty`;
  const values = points.map(({ y }) => y);
  const lowest = quantityOf(measure, Math.min(...values), units).value;
  const highest = quantityOf(measure, Math.max(...values), units).spoken;
  const length = positionOf(data, last.x - (xRange?.min ?? 0)).spoken;
  return `${TITLES[measure]}, between ${lowest} and ${highest} over ${length}`;
}
