import type { LatLon } from '../../domain/geo';

/** What the POI sheet is showing. */
export type PoiStep =
  | { kind: 'pressed'; at: LatLon }
  | { kind: 'here' }
  | { kind: 'typed' }
  | { kind: 'list' }
  | { kind: 'poi' | 'rename' | 'delete'; id: string; isFromList?: boolean };

export function titleOf({ kind }: PoiStep, poiName = ''): string {
  return {
    pressed: 'New POI',
    here: 'POI at your position',
    typed: 'POI by coordinates',
    list: 'Your POIs',
    poi: poiName,
    rename: 'Rename POI',
    delete: `Delete “${poiName}”?`,
  }[kind];
}
