import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Track } from '../../domain/track';

export interface TrackSection {
  /** Also the heading. */
  key: string;
  /** Null for the followed route's section. */
  monthEpochMs: number | null;
  data: Track[];
}

/** Tracks come newest first. The followed one leads, since its own date may be years down. */
export function sectionsOf(
  tracks: readonly Track[],
  followed: Track | null,
  nowEpochMs: number,
): TrackSection[] {
  const sections: TrackSection[] = followed
    ? [{ key: 'Current route', monthEpochMs: null, data: [followed] }]
    : [];
  for (const track of tracks) {
    if (track.id === followed?.id) continue;
    const month = startOfMonth(track.startedAt);
    const open = sections[sections.length - 1];
    if (open?.monthEpochMs === month.getTime()) open.data.push(track);
    else {
      const key = format(month, isSameYear(month, nowEpochMs) ? 'MMMM' : 'MMMM yyyy');
      sections.push({ key, monthEpochMs: month.getTime(), data: [track] });
    }
  }
  return sections;
}
