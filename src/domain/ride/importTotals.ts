import { distanceM } from '../geo';
import { NO_TOTALS, type Totals, type TrackPoint } from '../track';

interface ImportTotals {
  add(point: TrackPoint): void;
  totals(): Totals;
}

/** Sums up an imported track, a point at a time. */
export function createImportTotals(): ImportTotals {
  const sums = { ...NO_TOTALS };
  let last: TrackPoint | null = null;
  return {
    add(point) {
      if (last?.segment === point.segment) {
        const stepM = distanceM(last, point);
        const stepS = ((point.epochMs ?? NaN) - (last.epochMs ?? NaN)) / 1000;
        sums.distanceM += stepM;
        if (stepS > 0) sums.elapsedTimeS += stepS;
        if (stepS > 0 && stepM / stepS >= 0.8) sums.movingTimeS += stepS;
      }
      last = point;
    },
    totals: () => ({ ...sums, avgSpeedMs: sums.movingTimeS && sums.distanceM / sums.movingTimeS }),
  };
}
