import type { LatLon } from '../../domain/geo';
import type { NearbyKind, Place } from '../../domain/search/place';

export interface SearchScope {
  /** Places near here lead. Only a rounded form of it may leave the phone. */
  near?: LatLon;
  /** With `near`: ignore the query's words, and find the nearest places of this kind. */
  kind?: NearbyKind;
  signal?: AbortSignal;
}

export interface PlaceSearch {
  /** Up to five places, best first. Rejects with one of the 'search-' failures. */
  search(query: string, scope?: SearchScope): Promise<Place[]>;
}
