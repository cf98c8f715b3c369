import type { Core } from '../core';

export interface PoiService {
  needs: unknown[];
}

export function createPoiService(core: Core): PoiService {
  return { needs: [core] };
}
