import type { Core } from '../core';

export interface TrendService {
  needs: unknown[];
}

export function createTrendService(core: Core): TrendService {
  return { needs: [core] };
}
