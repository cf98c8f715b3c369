import type { Core } from '../core';
import type { RouteService } from '../route/routeService';

export interface MapService {
  needs: unknown[];
}

export function createMapService(core: Core, route: RouteService): MapService {
  return { needs: [core, route] };
}
