import type { Effort } from './movingTime';
import type { CalorieBurn } from './types';

const HOUR_MS = 3_600_000;

/** The energy of a spell of riding that ended at `endEpochMs`, split by local hour. */
export function burnsOf(
  { movingS, coveredM }: Effort,
  endEpochMs: number,
  weightKg: number,
): CalorieBurn[] {
  if (movingS === 0) return [];
  const kcalPerMinute = (metAt(coveredM / movingS) * weightKg * 3.5) / 200;
  const burns: CalorieBurn[] = [];
  let fromMs = endEpochMs - movingS * 1000;
  while (fromMs < endEpochMs) {
    const untilMs = Math.min(endEpochMs, onTheHourMs(fromMs) + HOUR_MS);
    burns.push({
      hourStart: new Date(localHourStartMs(fromMs)).toISOString(),
      kcal: (kcalPerMinute * (untilMs - fromMs)) / 60_000,
    });
    fromMs = untilMs;
  }
  return burns;
}

/**
 * The instant at which the local hour began. date-fns' `startOfHour` sets the wall clock, which
 * is ambiguous in the hour that repeats when summer time ends.
 */
export function localHourStartMs(epochMs: number): number {
  const startMs = onTheHourMs(epochMs);
  // Where summer time shifts by half an hour, the hour that follows begins at the shift.
  return startMs + (Math.abs(zoneOffsetMs(startMs) - zoneOffsetMs(epochMs)) % HOUR_MS);
}

function onTheHourMs(epochMs: number): number {
  const offsetMs = zoneOffsetMs(epochMs);
  return Math.floor((epochMs - offsetMs) / HOUR_MS) * HOUR_MS + offsetMs;
}

function zoneOffsetMs(epochMs: number): number {
  return new Date(epochMs).getTimezoneOffset() * 60_000;
}

function metAt(speedMs: number): number {
  // To the tenth that the tile shows, so that a rider who reads 16.0 is in the band from 16.
  const speedKmh = Math.round(speedMs * 36) / 10;
  if (speedKmh < 16) return 4;
  if (speedKmh < 19) return 6;
  if (speedKmh < 22) return 8;
  return speedKmh <= 25 ? 10 : 12;
}
