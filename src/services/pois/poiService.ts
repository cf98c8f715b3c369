import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LatLon } from '../../domain/geo';
import { MAX_POI_NAME_LENGTH, tidyName } from '../../domain/names';
import { nextPoiName, type Poi } from '../../domain/poi';
import { newId } from '../../lib/ids';
import type { Core } from '../core';
import { deletePoi, insertPoi, moveTarget, renamePoi, selectPois } from '../db/pois';

interface PoiState {
  pois: readonly Poi[];
  target: Poi | null;
}

interface PoiDraft extends LatLon {
  /** A blank one becomes "POI n". */
  name: string;
  origin: Poi['origin'];
  isTarget?: boolean;
}

/** A change shows once it is stored. One that cannot be stored rejects, and changes nothing. */
export interface PoiService {
  store: StoreApi<PoiState>;
  add(draft: PoiDraft): Promise<Poi>;
  rename(id: string, name: string): Promise<void>;
  setTarget(id: string | null): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createPoiService({ database, lifecycle, ports }: Core): PoiService {
  const store = createStore<PoiState>(() => ({ pois: [], target: null }));
  const all = (): readonly Poi[] => store.getState().pois;
  const nameFrom = (text: string): string =>
    tidyName(text, MAX_POI_NAME_LENGTH) || nextPoiName(all());

  function publish(pois: readonly Poi[]): void {
    store.setState({ pois, target: pois.find((poi) => poi.isTarget) ?? null });
  }

  lifecycle.beforeFirstScreen(async () => publish(await database.read(selectPois)));

  return {
    store,
    async add({ name, lat, lon, origin, isTarget = false }) {
      const createdAt = new Date(ports.clock.now()).toISOString();
      const poi = await database.write(async (sql) => {
        // Named inside the queue, so that two quick additions get different numbers.
        const named = {
          id: newId('poi'),
          name: nameFrom(name),
          lat,
          lon,
          origin,
          isTarget,
          createdAt,
        };
        await insertPoi(sql, named);
        return named;
      });
      publish([...(isTarget ? withTarget(all(), null) : all()), poi]);
      return poi;
    },
    async rename(id, text) {
      const name = nameFrom(text);
      await database.write((sql) => renamePoi(sql, id, name));
      publish(all().map((poi) => (poi.id === id ? { ...poi, name } : poi)));
    },
    async setTarget(id) {
      await database.write((sql) => moveTarget(sql, id));
      publish(withTarget(all(), id));
    },
    async remove(id) {
      await database.write((sql) => deletePoi(sql, id));
      publish(all().filter((poi) => poi.id !== id));
    },
  };
}

/** Unchanged POIs keep their identity, so their pins are not redrawn. */
function withTarget(pois: readonly Poi[], id: string | null): Poi[] {
  return pois.map((poi) => {
    const isTarget = poi.id === id;
    return poi.isTarget === isTarget ? poi : { ...poi, isTarget };
  });
}
