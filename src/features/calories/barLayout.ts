import { format } from 'date-fns/format';
import {
  layOutYAxis,
  placeXTick,
  type ChartFrame,
  type ChartLayout,
} from '../../components/chart/chartLayout';
import type { Span } from '../../domain/calories/periods';
import type { CalorieBar } from '../../domain/calories/summary';

/** `toX` takes a bar's index to its middle, and `toY` takes kcal. */
export interface BarLayout extends ChartLayout {
  /** From one bar to the next. */
  pitch: number;
}

const MAX_SECTIONS = 4;

/** So that the first minute of a ride is not a bar of full height. */
const LEAST_AXIS_KCAL = 100;

/** Ways to label the bars, the fullest first. The last is used when none has room. */
const LABELLINGS: Record<Span, { pattern: string; every: number }[]> = {
  hours: [
    { pattern: 'HH:mm', every: 6 },
    { pattern: 'HH', every: 6 },
    { pattern: 'HH', every: 12 },
  ],
  week: [
    { pattern: 'EEE', every: 1 },
    { pattern: 'EEEEEE', every: 1 },
    { pattern: 'EEEEEE', every: 2 },
  ],
  month: [
    { pattern: 'd', every: 7 },
    { pattern: 'd', every: 14 },
  ],
};

export function layOutBars(span: Span, bars: readonly CalorieBar[], frame: ChartFrame): BarLayout {
  const { width } = frame;
  const max = Math.max(LEAST_AXIS_KCAL, ...bars.map(({ kcal }) => kcal));
  const { left, top, bottom, yTicks, toY } = layOutYAxis({ min: 0, max }, MAX_SECTIONS, frame);
  const pitch = (width - left) / bars.length;
  const toX = (index: number): number => left + (index + 0.5) * pitch;

  const labellings = LABELLINGS[span].map(({ pattern, every }) => {
    const ticks = bars.flatMap(({ startEpochMs }, index) => {
      const count = span === 'hours' ? new Date(startEpochMs).getHours() : index;
      if (count % every !== 0) return [];
      const label = format(startEpochMs, pattern);
      return placeXTick(toX(index), label, frame);
    });
    // An hour comes round twice when the clocks change.
    return ticks.filter((tick) => tick === ticks.find(({ label }) => label === tick.label));
  });
  const xTicks = labellings.reduce((chosen, next) => (hasRoom(chosen) ? chosen : next));

  return { plot: { left, right: width, top, bottom }, yTicks, xTicks, toX, toY, pitch };
}

function hasRoom(ticks: ChartLayout['xTicks']): boolean {
  return ticks.every(
    ({ labelLeft, labelWidth }, index) =>
      labelLeft + labelWidth <= (ticks[index + 1]?.labelLeft ?? Infinity),
  );
}
