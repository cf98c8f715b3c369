import type { Core } from '../core';

export interface DaylightService {
  needs: unknown[];
}

export function createDaylightService(core: Core): DaylightService {
  return { needs: [core] };
}
