import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LatLon } from '../../domain/geo';
import type { RouteProgress } from '../../domain/route/following';
import { createRouteLine, extendRouteLine } from '../../domain/route/routeLine';
import { splitBySegment, type Waypoint } from '../../domain/track';
import type { Core } from '../core';
import { forEachPointPage } from '../db/trackPoints';
import { findTrack } from '../db/tracks';
import { selectWaypoints } from '../db/trackWaypoints';
import { createGuide } from './guide';

export interface FollowedRoute {
  trackId: string;
  name: string;
  /** Every point, by segment. */
  lines: LatLon[][];
  waypoints: Waypoint[];
}

/** Follows whichever track the `followedTrackId` setting names. */
export interface RouteService {
  followed: StoreApi<{ route: FollowedRoute | null }>;
  /** Along the followed route. It means nothing while there is none. */
  progress: StoreApi<RouteProgress>;
}

export function createRouteService(core: Core): RouteService {
  const { database, settings, changes, lifecycle, notices, recorder } = core;
  const followed = createStore<{ route: FollowedRoute | null }>(() => ({ route: null }));
  const guide = createGuide(core);
  let running: AbortController | undefined;

  /** Brings the route into line with the setting and the track. A later call overtakes this one. */
  async function sync(riddenM: number): Promise<void> {
    running?.abort();
    const { signal } = (running = new AbortController());
    const trackId = settings.store.getState().followedTrackId;
    const { route } = followed.getState();
    if (route && route.trackId !== trackId) {
      followed.setState({ route: null });
      guide.dismiss();
    }
    if (trackId === null) return;

    const track = await database.read((sql) => findTrack(sql, trackId));
    if (signal.aborted) return;
    if (track?.state !== 'saved') return settings.update({ followedTrackId: null });
    const { name } = track;
    if (route?.trackId === trackId) {
      if (route.name !== name) followed.setState({ route: { ...route, name } });
      return;
    }

    const line = createRouteLine();
    await forEachPointPage(database, track, (page) => extendRouteLine(line, page), signal);
    const waypoints = await database.read((sql) => selectWaypoints(sql, trackId));
    if (signal.aborted) return;
    guide.follow(line, riddenM);
    followed.setState({ route: { trackId, name, lines: splitBySegment(line.points), waypoints } });
  }

  function syncInBackground(riddenM = 0): void {
    sync(riddenM).catch((error) => notices.fail(error, 'not-loaded'));
  }

  lifecycle.beforeFirstScreen(() => {
    settings.store.subscribe((now, before) => {
      if (now.followedTrackId !== before.followedTrackId) syncInBackground();
    });
    changes.subscribe((topic) => {
      if (topic === 'tracks') syncInBackground();
    });
    syncInBackground(recorder.live.getState().totals.distanceM);
  });

  return { followed, progress: guide.progress };
}
