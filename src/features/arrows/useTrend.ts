import type { Measure } from '../../domain/ride/types';
import { useLive } from '../../hooks/useLive';
import { useSetting } from '../../hooks/useSetting';
import { readTrend, type TrendReading } from './trendReading';

export function useTrend(measure: Measure): TrendReading {
  const units = useSetting('units');
  return useLive((live) => readTrend(measure, live[measure], units));
}
