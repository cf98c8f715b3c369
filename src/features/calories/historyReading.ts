import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import type { Stat } from '../../components/ui/StatGrid';
import { summarise, type CalorieBar, type CalorieSummary } from '../../domain/calories/summary';
import { energyOf, tallyOf, type Quantity } from '../../lib/format';
import type { CalorieHistory } from '../../services/calories/calorieService';

export interface HistoryReading {
  title: string;
  total: Quantity;
  stats: Stat[];
  /** What to say under "No calories recorded", or null if there are some. */
  emptyAdvice: string | null;
  hasPrevious: boolean;
  hasNext: boolean;
}

export interface BarReading {
  index: number;
  name: string;
  energy: Quantity;
}

export function historyReadingOf(history: CalorieHistory): HistoryReading {
  const { span, stepsBack, bars, firstEpochMs, loadedEpochMs } = history;
  const summary = summarise(bars, loadedEpochMs);
  const advice = firstEpochMs === null ? 'Start a ride, or import calorie text.' : 'in this period';
  return {
    title: titleOf(history),
    total: energyOf(summary.totalKcal),
    stats: span === 'hours' ? hourStats(summary, bars) : dayStats(summary),
    emptyAdvice: summary.activeCount === 0 ? advice : null,
    hasPrevious: bars.every(({ startEpochMs }) => startEpochMs > (firstEpochMs ?? Infinity)),
    hasNext: stepsBack > 0,
  };
}

/** The bar that the rider chose, else the latest riding, or a past period's best day. */
export function barReadingOf(history: CalorieHistory, chosenEpochMs: number | null): BarReading {
  const { span, stepsBack, bars } = history;
  const bar =
    bars.find(({ startEpochMs }) => startEpochMs === chosenEpochMs) ??
    bars.reduce((best, next) => (next.kcal > (stepsBack > 0 ? best.kcal : 0) ? next : best));
  return {
    index: bars.indexOf(bar),
    name: format(bar.startEpochMs, span === 'hours' ? 'EEE HH:mm' : 'EEE d MMM'),
    energy: energyOf(bar.kcal),
  };
}

function titleOf({ span, bars, loadedEpochMs }: CalorieHistory): string {
  if (span === 'hours') return 'Last 24 hours';
  const firstMs = bars[0]?.startEpochMs ?? loadedEpochMs;
  if (span === 'month') return format(firstMs, 'MMMM y');
  const lastMs = bars.at(-1)?.startEpochMs ?? firstMs;
  const from = format(firstMs, isSameMonth(firstMs, lastMs) ? 'd' : 'd MMM');
  return `${from} – ${format(lastMs, isSameYear(lastMs, loadedEpochMs) ? 'd MMM' : 'd MMM y')}`;
}

function dayStats({ totalKcal, bestKcal, activeCount, begunCount }: CalorieSummary): Stat[] {
  return [
    energyStat('Daily avg', totalKcal / begunCount),
    energyStat('Best day', bestKcal),
    { label: 'Ride days', ...tallyOf(activeCount) },
  ];
}

function hourStats({ bestKcal }: CalorieSummary, bars: readonly CalorieBar[]): Stat[] {
  return [
    energyStat('This hour', bars.at(-1)?.kcal ?? 0),
    energyStat('Last hour', bars.at(-2)?.kcal ?? 0),
    energyStat('Best hour', bestKcal),
  ];
}

function energyStat(label: string, kcal: number): Stat {
  return { ...energyOf(kcal), unit: '', label };
}
