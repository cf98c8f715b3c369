import type { Core } from '../core';

export interface CalorieService {
  needs: unknown[];
}

export function createCalorieService(core: Core): CalorieService {
  return { needs: [core] };
}
