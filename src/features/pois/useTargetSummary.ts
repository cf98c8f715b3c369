import { useStoreInView } from '../../hooks/useInView';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { exactDistance } from '../../lib/distances';
import { WAITING_FOR_GPS } from '../../lib/format';
import { useWayTo } from '../places/useWayTo';

interface TargetSummary {
  id: string;
  name: string;
  /** "642 m · NNE 28°", without the degrees when brief. */
  figures: string;
  bearingDeg: number | null;
  spoken: string;
}

export function useTargetSummary({ isBrief = false } = {}): TargetSummary | null {
  const target = useStoreInView(useServices().pois.store, (state) => state.target);
  const isStale = useLive(({ position }) => position?.isStale);
  const way = useWayTo(isStale ? null : target, exactDistance);
  if (!target) return null;
  return {
    id: target.id,
    name: target.name,
    figures: way ? `${way.distance} · ${isBrief ? way.point : way.direction}` : 'No GPS',
    bearingDeg: way?.bearingDeg ?? null,
    spoken: `Target ${target.name}, ${way?.spoken ?? WAITING_FOR_GPS}`,
  };
}
