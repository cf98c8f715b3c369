import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { Stat } from '../../components/ui/StatGrid';
import type { Units } from '../../domain/settings';
import type { Track } from '../../domain/track';
import {
  DASH,
  durationOf,
  energyOf,
  formatTimeOfDay,
  quantityOf,
  type Quantity,
} from '../../lib/format';
import { isTimed } from './trackWording';

interface TrackSummary {
  when: string;
  headline: Stat[];
  details: Stat[];
}

export function summariseTrack(track: Track, hasElevation: boolean, units: Units): TrackSummary {
  const ifTimed = (value: number): number | null => (isTimed(track) ? value : null);
  const heightOf = (valueM: number): Quantity =>
    quantityOf('elevation', hasElevation ? valueM : null, units);
  const elapsed = { label: 'Elapsed', ...durationOf(ifTimed(track.elapsedTimeS)) };
  const gain = { label: 'Gain', ...heightOf(track.elevGainM) };
  const loss = { label: 'Loss', ...heightOf(track.elevLossM) };
  const average = { label: 'Avg speed', ...quantityOf('speed', ifTimed(track.avgSpeedMs), units) };
  const pace = [
    average,
    { label: 'Max speed', ...quantityOf('speed', ifTimed(track.maxSpeedMs), units) },
    { label: 'Moving', ...durationOf(ifTimed(track.movingTimeS)) },
    {
      label: 'Calories',
      ...energyOf(track.caloriesKcal),
      ...(track.source === 'imported' && { value: DASH, spoken: 'not counted' }),
    },
  ];
  // Of a planned route, a rider asks how far and how high.
  const isPlan = hasElevation && !isTimed(track);
  return {
    when: whenOf(track),
    headline: [
      { label: 'Distance', ...quantityOf('distance', track.distanceM, units) },
      isPlan ? gain : elapsed,
    ],
    details: isPlan ? [loss, elapsed, average] : [...pace, gain, loss],
  };
}

function whenOf(track: Track): string {
  const { startedAt, endedAt } = track;
  const day = format(startedAt, 'EEE d MMM yyyy');
  // Only an import without dates has no end, and its start is then when it was imported.
  if (endedAt === null) return `Imported ${day}`;
  if (!isTimed(track)) return day;
  const end = isSameDay(startedAt, endedAt) ? ` – ${formatTimeOfDay(endedAt)}` : '';
  return `${day}, ${formatTimeOfDay(startedAt)}${end}`;
}
