import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { Stat } from '../../components/ui/StatGrid';
import type { Units } from '../../domain/settings';
import type { Track } from '../../domain/track';
import { DASH, durationOf, energyOf, formatTimeOfDay, quantityOf } from '../../lib/format';
import { isTimed } from './trackWording';

interface TrackSummary {
  when: string;
  headline: Stat[];
  details: Stat[];
}

export function summariseTrack(track: Track, units: Units): TrackSummary {
  const ifTimed = (value: number): number | null => (isTimed(track) ? value : null);
  const calories = energyOf(track.caloriesKcal);
  return {
    when: whenOf(track),
    headline: [
      { label: 'Distance', ...quantityOf('distance', track.distanceM, units) },
      { label: 'Elapsed', ...durationOf(ifTimed(track.elapsedTimeS)) },
    ],
    details: [
      { label: 'Avg speed', ...quantityOf('speed', ifTimed(track.avgSpeedMs), units) },
      { label: 'Max speed', ...quantityOf('speed', ifTimed(track.maxSpeedMs), units) },
      { label: 'Moving', ...durationOf(ifTimed(track.movingTimeS)) },
      {
        label: 'Calories',
        ...calories,
        ...(track.source === 'imported' && { value: DASH, spoken: 'not counted' }),
      },
      { label: 'Gain', ...quantityOf('elevation', track.elevGainM, units) },
      { label: 'Loss', ...quantityOf('elevation', track.elevLossM, units) },
    ],
  };
}

/** Only an import without dates has no end, and its start is then when it was imported. */
function whenOf({ startedAt, endedAt }: Track): string {
  const day = format(startedAt, 'EEE d MMM yyyy');
  if (endedAt === null) return `Imported ${day}`;
  const end = isSameDay(startedAt, endedAt) ? ` – ${formatTimeOfDay(endedAt)}` : '';
  return `${day}, ${formatTimeOfDay(startedAt)}${end}`;
}
