import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { TrackProfile } from '../../domain/chart/trackProfile';
import type { RideSums, Track, TrackPoint } from '../../domain/track';
import { useInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import type { StoredKey } from '../../lib/queryKeys';
import type { TrackPage } from '../../services/tracks/trackService';

const joinPages = ({ pages }: InfiniteData<TrackPage>): Track[] =>
  pages.flatMap((page) => page.tracks);

export function useSavedTracks(): UseInfiniteQueryResult<Track[]> {
  const { tracks } = useServices();
  return useInfiniteQuery({
    queryKey: ['tracks', 'list'] satisfies StoredKey,
    queryFn: ({ pageParam }) => tracks.page(pageParam),
    initialPageParam: null as TrackPage['next'],
    getNextPageParam: (page) => page.next,
    select: joinPages,
    subscribed: useInView(),
  });
}

export function useTrack(id: string | null): UseQueryResult<Track | null> {
  const { tracks } = useServices();
  return useStored(['tracks', 'one', id], async () => (id ? tracks.find(id) : null));
}

export function useMonthSums(monthEpochMs: number): UseQueryResult<RideSums> {
  const { tracks } = useServices();
  return useStored(['tracks', 'month', monthEpochMs], () => tracks.sumMonth(monthEpochMs));
}

// A saved track's points never change, so these two are under no topic and outlast a rename.

export function useSampledLines(track: Track): UseQueryResult<TrackPoint[][]> {
  const { tracks } = useServices();
  return useQuery({ queryKey: ['sampledLines', track.id], queryFn: () => tracks.sketch(track) });
}

export function useProfile(track: Track): UseQueryResult<TrackProfile> {
  const { tracks } = useServices();
  return useQuery({
    queryKey: ['profile', track.id],
    queryFn: ({ signal }) => tracks.profile(track, signal),
  });
}
