import { distanceM, type LatLon } from '../../domain/geo';
import type { NearbyKind, Place } from '../../domain/search/place';
import { DEFAULT_SEARCH_SERVER } from '../../domain/search/server';
import { byDistance } from '../../domain/search/shortlist';
import { explain, Failure, type Wording } from '../../lib/failures';
import type { Core } from '../core';
import type { MapService } from '../map/mapService';

interface Asked {
  words: string;
  nearby?: NearbyKind;
}

/** Where the latest question to the server stands. */
export type Lookup = Asked &
  (
    | { status: 'loading' | 'nowhere-to-look' }
    | { status: 'found'; places: Place[]; isNearRider: boolean }
    | { status: 'failed'; wording: Wording }
  );

interface Lookups {
  /** Gives up any earlier lookup, which then reports nothing more. */
  start(asked: Asked): Promise<void>;
  giveUp(): void;
}

/** A view nearer to the rider than this has been nudged, not moved to another place. */
const PANNED_AWAY_M = 1000;

export function createLookups(
  { ports, settings, recorder }: Core,
  map: MapService,
  report: (lookup: Lookup) => void,
): Lookups {
  const server = ports.connectPlaceSearch(
    () => settings.store.getState().searchServer ?? DEFAULT_SEARCH_SERVER,
  );
  let running: AbortController | undefined;

  function whereToLook(rider: LatLon | undefined): LatLon | undefined {
    const view = map.viewCentre();
    if (!rider || !view) return view ?? rider;
    const isViewOnRider =
      settings.store.getState().tracking || distanceM(rider, view) < PANNED_AWAY_M;
    return isViewOnRider ? rider : view;
  }

  async function ask(asked: Asked, signal: AbortSignal): Promise<Lookup> {
    const { position } = recorder.live.getState();
    const rider = position ? { lat: position.lat, lon: position.lon } : undefined;
    const near = whereToLook(rider);
    if (asked.nearby && !near) return { ...asked, status: 'nowhere-to-look' };
    try {
      if (await ports.device.isOffline()) throw new Failure('search-offline');
      const found = await server.search(asked.words, { near, kind: asked.nearby, signal });
      // Wherever they were looked for, each row shows its distance from the rider.
      const places = asked.nearby && rider ? byDistance(found, rider) : found;
      return { ...asked, status: 'found', places, isNearRider: near === rider };
    } catch (error) {
      return { ...asked, status: 'failed', wording: explain(error, 'search-unavailable') };
    }
  }

  return {
    async start({ words, nearby }) {
      running?.abort();
      const { signal } = (running = new AbortController());
      report({ words, nearby, status: 'loading' });
      const outcome = await ask({ words, nearby }, signal);
      if (!signal.aborted) report(outcome);
    },
    giveUp: () => running?.abort(),
  };
}
