import type { Waypoint } from '../../domain/track';

export interface PlaceSearch {
  search(query: string): Promise<Waypoint[]>;
}
