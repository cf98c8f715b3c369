import type { Core } from '../core';
import type { MapService } from '../map/mapService';
import type { PoiService } from '../pois/poiService';

export interface SearchService {
  needs: unknown[];
}

export function createSearchService(core: Core, pois: PoiService, map: MapService): SearchService {
  return { needs: [core, pois, map] };
}
