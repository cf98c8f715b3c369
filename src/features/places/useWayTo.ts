import { useMemo } from 'react';
import type { LatLon } from '../../domain/geo';
import { useLive } from '../../hooks/useLive';
import { useSetting } from '../../hooks/useSetting';
import { roughDistance } from '../../lib/distances';
import { wayBetween, type Way } from './way';

/** Follows the rider. Null until there is a position. */
export function useWayTo(place: LatLon | null, format = roughDistance): Way | null {
  const units = useSetting('units');
  const from = useLive(({ position }) => place && position);
  return useMemo(
    () => from && place && wayBetween(from, place, units, format),
    [from, place, units, format],
  );
}
