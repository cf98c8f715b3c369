import { useStoreInView } from '../../hooks/useInView';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { exactDistance } from '../../lib/distances';
import { DASH, WAITING_FOR_GPS } from '../../lib/format';
import { useWayTo } from '../places/useWayTo';
import type { Way } from '../places/way';

interface TargetSummary extends Omit<Way, 'bearingDeg'> {
  id: string;
  name: string;
  bearingDeg: number | null;
}

const NO_WAY = {
  distance: DASH,
  point: 'No GPS',
  direction: 'No GPS',
  bearingDeg: null,
  spoken: WAITING_FOR_GPS,
};

export function useTargetSummary(): TargetSummary | null {
  const target = useStoreInView(useServices().pois.store, (state) => state.target);
  const isStale = useLive(({ position }) => position?.isStale);
  const way = useWayTo(isStale ? null : target, exactDistance) ?? NO_WAY;
  if (!target) return null;
  return {
    ...way,
    id: target.id,
    name: target.name,
    spoken: `Target ${target.name}, ${way.spoken}`,
  };
}
