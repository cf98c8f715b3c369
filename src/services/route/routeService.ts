import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LatLon } from '../../domain/geo';
import { splitBySegment, type TrackPoint, type Waypoint } from '../../domain/track';
import type { Core } from '../core';
import { forEachPointPage } from '../db/trackPoints';
import { findTrack } from '../db/tracks';

export interface FollowedRoute {
  trackId: string;
  name: string;
  /** Every point, by segment. */
  lines: LatLon[][];
  waypoints: Waypoint[];
}

export interface RouteProgress {
  /** Along the route to its end. Null when no route is followed. */
  leftM: number | null;
  /** How far the route is. Null unless the off-route notice is up. */
  offRouteM: number | null;
}

/** Follows whichever track the `followedTrackId` setting names. */
export interface RouteService {
  followed: StoreApi<{ route: FollowedRoute | null }>;
  progress: StoreApi<RouteProgress>;
}

export function createRouteService(core: Core): RouteService {
  const { database, settings, lifecycle, notices } = core;
  const followed = createStore<{ route: FollowedRoute | null }>(() => ({ route: null }));
  const progress = createStore<RouteProgress>(() => ({ leftM: null, offRouteM: null }));

  async function load(): Promise<void> {
    followed.setState({ route: null });
    progress.setState({ leftM: null });
    const trackId = settings.store.getState().followedTrackId;
    const track = trackId && (await database.read((sql) => findTrack(sql, trackId)));
    if (!track) return;
    const points: TrackPoint[] = [];
    await forEachPointPage(database, track, (page) => void points.push(...page));
    if (settings.store.getState().followedTrackId !== trackId) return;
    followed.setState({
      route: { trackId, name: track.name, lines: splitBySegment(points), waypoints: [] },
    });
    progress.setState({ leftM: track.distanceM });
  }

  lifecycle.beforeFirstScreen(() => {
    const reload = (): void => void load().catch((error) => notices.fail(error, 'not-loaded'));
    settings.store.subscribe(
      (now, before) => now.followedTrackId !== before.followedTrackId && reload(),
    );
    reload();
  });

  return { followed, progress };
}
