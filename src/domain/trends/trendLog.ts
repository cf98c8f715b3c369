import { createPeakSummary, type ChartPoint, type PeakSummary } from '../chart/peakSummary';
import { createRideTimer } from '../chart/rideTimer';
import type { Range } from '../numbers';
import { extendHistory, NO_HISTORY, rollingAverage, type History } from '../ride/rollingAverage';
import type { Measure } from '../ride/types';
import type { RidePoint } from '../track';

export type TrendSpan = 'fiveMinutes' | 'halfHour' | 'wholeRide';

const SPAN_S: Record<TrendSpan, number> = { fiveMinutes: 300, halfHour: 1800, wholeRide: Infinity };

interface TrendSeries {
  points: Required<ChartPoint>[];
  /** Set once the ride has outgrown the span. */
  xRange?: Range;
}

/** What the charts need of one ride. Its size does not grow with the ride's. */
export interface TrendLog {
  add(point: RidePoint): void;
  read(measure: Measure, span: TrendSpan, windowS: number): TrendSeries;
}

/** A kept point holds on to the history behind it, which gives its threshold for any window. */
type KeptPoint = ChartPoint & { history: History };

function createSummaries(): Record<TrendSpan, PeakSummary<KeptPoint>> {
  return {
    fiveMinutes: createPeakSummary(SPAN_S.fiveMinutes),
    halfHour: createPeakSummary(SPAN_S.halfHour),
    wholeRide: createPeakSummary(SPAN_S.wholeRide),
  };
}

export function createTrendLog(): TrendLog {
  const summaries = { speed: createSummaries(), elevation: createSummaries() };
  const secondsAt = createRideTimer();
  let history = NO_HISTORY;
  let lastS = 0;

  function keep(measure: Measure, y: number | null, segment: number): void {
    if (y === null) return;
    const point = { x: lastS, y, segment, history };
    for (const summary of Object.values(summaries[measure])) summary.add(point);
  }

  return {
    add(point) {
      history = extendHistory(history, point);
      lastS = secondsAt(point);
      keep('speed', point.speedMs, point.segment);
      keep('elevation', point.altM, point.segment);
    },
    read(measure, span, windowS) {
      const fromS = lastS - SPAN_S[span];
      const kept = summaries[measure][span].points();
      // A receiver can stop giving altitude, which leaves that summary behind the ride.
      const firstInSpan = kept.findIndex(({ x }) => x >= fromS);
      const shown = firstInSpan < 0 ? [] : kept.slice(Math.max(0, firstInSpan - 1));
      return {
        points: shown.map(({ history: behind, ...point }) => ({
          ...point,
          threshold: rollingAverage(behind, measure, windowS) ?? point.y,
        })),
        xRange: fromS > 0 ? { min: fromS, max: lastS } : undefined,
      };
    },
  };
}
