import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Track } from '../../domain/track';
import type { Core } from '../core';
import type { StoredImport } from './importDraft';

export interface RouteChoice {
  /** An import that waits for the rider's word, as it would replace the route being ridden. */
  routeOffer: StoreApi<{ trackId: string | null }>;
  /** Null follows nothing. */
  follow(trackId: string | null): Promise<void>;
  declineOffer(): void;
  /** Says that the import is done, and follows or offers it. */
  welcome(stored: StoredImport): Promise<void>;
}

export function createRouteChoice({ settings, recorder, notices }: Core): RouteChoice {
  const routeOffer = createStore<{ trackId: string | null }>(() => ({ trackId: null }));
  const declineOffer = (): void => routeOffer.setState({ trackId: null });

  function follow(followedTrackId: string | null): Promise<void> {
    declineOffer();
    return settings.update({ followedTrackId });
  }

  function isRidingAnotherRoute(track: Track): boolean {
    const { phase } = recorder.live.getState();
    const followedId = settings.store.getState().followedTrackId ?? track.id;
    return followedId !== track.id && phase !== 'idle';
  }

  return {
    routeOffer,
    follow,
    declineOffer,
    async welcome({ kind, track }) {
      const title = kind === 'added' ? 'Route imported' : 'Already imported';
      if (isRidingAnotherRoute(track)) {
        notices.tell(title, 'Choose in Tracks whether to follow it.');
        routeOffer.setState({ trackId: track.id });
      } else {
        notices.tell(title, 'You are following it, as the red line.');
        await follow(track.id);
      }
    },
  };
}
