import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NearbyKind } from '../../domain/search/place';
import { readQuery } from '../../domain/search/query';
import type { Core } from '../core';
import type { MapService } from '../map/mapService';
import type { PoiService } from '../pois/poiService';
import { createLookups, type Lookup } from './lookups';
import { createPicks, type Picks } from './picks';

interface SearchState {
  isOpen: boolean;
  text: string;
  /** Always for the text as it stands: typing drops it. */
  lookup: Lookup | null;
}

export interface SearchService extends Omit<Picks, 'dismissPicked'> {
  store: StoreApi<SearchState>;
  open(): void;
  /** Keeps the text, and any results, for when the rider comes back. */
  close(): void;
  /** Never asks the server: its usage policy forbids search-as-you-type. */
  type(text: string): void;
  /** Goes to a typed position, or asks the server. With no text, repeats a nearby search. */
  submit(): Promise<void>;
  findNearby(kind: NearbyKind): Promise<void>;
  /** Drops the text, its results and the chosen place. */
  clear(): void;
}

export function createSearchService(core: Core, pois: PoiService, map: MapService): SearchService {
  const store = createStore<SearchState>(() => ({ isOpen: false, text: '', lookup: null }));
  const lookups = createLookups(core, map, (lookup) => store.setState({ lookup, isOpen: true }));
  const { dismissPicked, ...picks } = createPicks(core, pois, map);

  function type(text: string): void {
    lookups.giveUp();
    store.setState({ text, lookup: null });
  }

  function close(): void {
    const { lookup } = store.getState();
    lookups.giveUp();
    store.setState({ isOpen: false, lookup: lookup?.status === 'found' ? lookup : null });
  }

  core.settings.store.subscribe((now, before) => {
    if (now.showSearch || !before.showSearch) return;
    type('');
    close();
  });

  const search: SearchService = {
    ...picks,
    store,
    open: () => store.setState({ isOpen: true }),
    close,
    type,
    async submit() {
      const { text, lookup } = store.getState();
      const query = readQuery(text);
      if (query.kind === 'position') search.pickPlace(query.place);
      const asked = query.kind === 'words' ? query : lookup;
      if (asked && lookup?.status !== 'loading') await lookups.start(asked);
    },
    async findNearby(kind) {
      const { lookup } = store.getState();
      if (lookup?.status === 'loading' && lookup.nearby === kind) return;
      type('');
      await lookups.start({ words: kind, nearby: kind });
    },
    pickPlace(place) {
      close();
      picks.pickPlace(place);
    },
    pickPoi(poi) {
      close();
      picks.pickPoi(poi);
    },
    clear() {
      type('');
      dismissPicked();
    },
  };
  return search;
}
