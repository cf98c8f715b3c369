import type { Bounds, LatLon } from '../geo';

/** What a rider can look for with one tap. */
export const NEARBY_KINDS = ['water', 'cafe', 'bike-shop', 'food', 'toilets'] as const;

export type NearbyKind = (typeof NEARBY_KINDS)[number];

export type PlaceKind =
  | NearbyKind
  | 'address'
  | 'bus-stop'
  | 'health'
  | 'lodging'
  | 'nature'
  | 'position'
  | 'region'
  | 'road'
  | 'settlement'
  | 'shop'
  | 'sight'
  | 'station'
  | 'waterside';

export interface Place extends LatLon {
  name: string;
  /** Short, and without the name: "12 Weir Lane, Alderford". */
  address?: string;
  kind?: PlaceKind;
  bounds?: Bounds;
}
