import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Poi } from '../../domain/poi';
import type { Place } from '../../domain/search/place';
import { isSamePlace } from '../../domain/search/shortlist';
import type { Core } from '../core';
import { addRecentPick, deleteRecentPicks, selectRecentPicks } from '../db/recentPicks';
import type { MapService } from '../map/mapService';
import type { PoiService } from '../pois/poiService';
import type { Sql } from '../ports/sql';

/** A result is marked as `place` until it is saved. From then on its POI's pin marks it. */
interface Picked {
  place: Place | null;
  poiId: string | null;
}

const NOTHING: Picked = { place: null, poiId: null };

export interface Picks {
  picked: StoreApi<Picked>;
  recent: StoreApi<{ places: readonly Place[] }>;
  pickPlace(place: Place): void;
  pickPoi(poi: Poi): void;
  /** Rejects if the POI cannot be stored. */
  savePicked(choice: { isTarget: boolean }): Promise<void>;
  dismissPicked(): void;
  clearRecent(): Promise<void>;
}

export function createPicks(core: Core, pois: PoiService, map: MapService): Picks {
  const { database, notices, lifecycle } = core;
  const picked = createStore(() => NOTHING);
  const recent = createStore<{ places: readonly Place[] }>(() => ({ places: [] }));

  async function loadRecent(): Promise<void> {
    recent.setState({ places: await database.read(selectRecentPicks) });
  }

  function changeRecent(change: (sql: Sql) => Promise<void>): Promise<void> {
    return database
      .write(change)
      .then(loadRecent)
      .catch((error) => notices.fail(error, 'not-saved'));
  }

  lifecycle.beforeFirstScreen(loadRecent);

  pois.store.subscribe((saved) => {
    const { poiId } = picked.getState();
    if (poiId && !saved.pois.some(({ id }) => id === poiId)) picked.setState(NOTHING);
  });

  return {
    picked,
    recent,
    pickPlace(place) {
      const { lat, lon, bounds } = place;
      const saved = pois.store
        .getState()
        .pois.find((poi) => (poi.lat === lat && poi.lon === lon) || isSamePlace(poi, place));
      picked.setState(saved ? { place: null, poiId: saved.id } : { place, poiId: null });
      map.showPlace({ lat, lon }, bounds);
      void changeRecent((sql) => addRecentPick(sql, place));
    },
    pickPoi({ id, lat, lon }) {
      picked.setState({ place: null, poiId: id });
      map.showPlace({ lat, lon });
    },
    async savePicked({ isTarget }) {
      const { place } = picked.getState();
      if (!place) return;
      const { id } = await pois.add(
        place.kind === 'position'
          ? { ...place, name: '', origin: 'manual', isTarget }
          : { ...place, origin: 'search', isTarget },
      );
      if (picked.getState().place === place) picked.setState({ place: null, poiId: id });
    },
    dismissPicked: () => picked.setState(NOTHING),
    clearRecent: () => changeRecent(deleteRecentPicks),
  };
}
