import { format } from 'date-fns/format';
import type { Units } from '../../domain/settings';
import type { Track } from '../../domain/track';
import { durationOf, formatTimeOfDay, quantityOf, withUnit } from '../../lib/format';

interface RowWording {
  date: string;
  mark: 'Following' | 'Imported' | null;
  distance: string;
  duration: string;
  spoken: string;
}

export function isTimed(track: Track): boolean {
  return track.source === 'recorded' || track.elapsedTimeS > 0;
}

export function wordRow(track: Track, isFollowed: boolean, units: Units): RowWording {
  const start = new Date(track.startedAt);
  const isImported = track.source === 'imported';
  const importMark = isFollowed ? 'Following' : 'Imported';
  const mark = isImported ? importMark : null;
  // The followed route has no month's heading above it to give the year.
  const importDate = isFollowed ? 'd MMM yyyy' : 'd MMM';
  const time = isImported ? '' : `, ${formatTimeOfDay(start)}`;
  const distance = quantityOf('distance', track.distanceM, units);
  const duration = durationOf(isTimed(track) ? track.elapsedTimeS : null);
  return {
    date: format(start, isImported ? importDate : 'EEE d MMM') + time,
    mark,
    distance: withUnit(distance),
    duration: duration.value,
    spoken: [
      track.name,
      mark,
      format(start, 'EEEE d MMMM yyyy') + time,
      distance.spoken,
      isTimed(track) && duration.spoken,
    ]
      .filter(Boolean)
      .join(', '),
  };
}

type DeletionWording = Record<'question' | 'consequence' | 'noun' | 'done', string>;

export function wordDeletion(track: Track, isFollowed: boolean): DeletionWording {
  const isRide = track.source === 'recorded';
  const noun = isRide ? 'ride' : 'route';
  return {
    question: `Delete “${track.name}”?`,
    consequence: [
      isRide && 'Its calories are deleted with it.',
      isFollowed && 'You will stop following it.',
      'This cannot be undone. GPX files are kept.',
    ]
      .filter(Boolean)
      .join(' '),
    noun,
    done: isRide ? 'Ride deleted' : 'Route deleted',
  };
}
