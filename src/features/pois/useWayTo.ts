import type { LatLon } from '../../domain/geo';
import { useLive } from '../../hooks/useLive';
import { useSetting } from '../../hooks/useSetting';
import { roughDistance, wayBetween, type Way } from './way';

/** Follows the rider. Null until there is a position. */
export function useWayTo(place: LatLon | null, format = roughDistance): Way | null {
  const units = useSetting('units');
  return useLive(({ position }) => position && place && wayBetween(position, place, units, format));
}
