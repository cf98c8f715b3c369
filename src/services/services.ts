import type { CalorieService } from './calories/calorieService';
import type { Core } from './core';
import type { DaylightService } from './daylight/daylightService';
import type { MapService } from './map/mapService';
import type { PoiService } from './pois/poiService';
import type { RouteService } from './route/routeService';
import type { SearchService } from './search/searchService';
import type { TrackService } from './tracks/trackService';
import type { TrendService } from './trends/trendService';

export interface Services extends Core {
  calories: CalorieService;
  daylight: DaylightService;
  map: MapService;
  pois: PoiService;
  route: RouteService;
  search: SearchService;
  tracks: TrackService;
  trends: TrendService;
}
