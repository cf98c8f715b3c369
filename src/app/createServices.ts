import { createCalorieService } from '../services/calories/calorieService';
import { createCore } from '../services/core';
import { createDaylightService } from '../services/daylight/daylightService';
import { createMapService } from '../services/map/mapService';
import { createPoiService } from '../services/pois/poiService';
import type { Ports } from '../services/ports';
import { createRouteService } from '../services/route/routeService';
import { createSearchService } from '../services/search/searchService';
import type { Services } from '../services/services';
import { createTrackService } from '../services/tracks/trackService';
import { createTrendService } from '../services/trends/trendService';

/** Only wires things up. Work begins with the first fix or the first screen. */
export function createServices(ports: Ports): Services {
  const core = createCore(ports);
  const route = createRouteService(core);
  const pois = createPoiService(core);
  const map = createMapService(core, route);
  return {
    ...core,
    route,
    pois,
    map,
    search: createSearchService(core, pois, map),
    tracks: createTrackService(core),
    trends: createTrendService(core),
    calories: createCalorieService(core),
    daylight: createDaylightService(core),
  };
}
