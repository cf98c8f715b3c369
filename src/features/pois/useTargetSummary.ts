import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { DASH } from '../../lib/format';
import { useWayTo } from './useWayTo';
import { exactDistance, type Way } from './way';

interface TargetSummary extends Omit<Way, 'bearingDeg'> {
  id: string;
  name: string;
  bearingDeg: number | null;
}

const NO_WAY = {
  distance: DASH,
  direction: 'No GPS',
  bearingDeg: null,
  spoken: 'waiting for your position',
};

export function useTargetSummary(): TargetSummary | null {
  const target = useStoreInView(useServices().pois.store, (state) => state.target);
  const way = useWayTo(target, exactDistance) ?? NO_WAY;
  if (!target) return null;
  return {
    ...way,
    id: target.id,
    name: target.name,
    spoken: `Target ${target.name}, ${way.spoken}`,
  };
}
