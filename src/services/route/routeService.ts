import type { Core } from '../core';

export interface RouteService {
  needs: unknown[];
}

export function createRouteService(core: Core): RouteService {
  return { needs: [core] };
}
