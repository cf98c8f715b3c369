import type { Core } from '../core';

export interface TrackService {
  needs: unknown[];
}

export function createTrackService(core: Core): TrackService {
  return { needs: [core] };
}
