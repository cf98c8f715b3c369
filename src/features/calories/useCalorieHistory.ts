import type { UseQueryResult } from '@tanstack/react-query';
import type { Period } from '../../domain/calories/periods';
import { localHourStartMs } from '../../domain/ride/calories';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import type { CalorieHistory } from '../../services/calories/calorieService';

/** Loads again with each new hour, and with each whole kcal of the ride in progress. */
export function useCalorieHistory(period: Period): UseQueryResult<CalorieHistory> {
  const { calories, ports } = useServices();
  const progress = useLive(({ startedAt, totals }) => [
    localHourStartMs(ports.clock.now()),
    startedAt,
    Math.round(totals.caloriesKcal),
  ]);
  return useStored(['calories', period.span, period.stepsBack, ...progress], () =>
    calories.loadHistory(period),
  );
}
