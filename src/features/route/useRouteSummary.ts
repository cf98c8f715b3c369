import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { summariseRoute, type RouteSummary } from './routeSummary';

/** Null when no route is followed. */
export function useRouteSummary(): (RouteSummary & { trackId: string }) | null {
  const { followed, progress } = useServices().route;
  const units = useSetting('units');
  const route = useStoreInView(followed, (state) => state.route);
  return useStoreInView(
    progress,
    (now) => route && { trackId: route.trackId, ...summariseRoute(route.name, now, units) },
  );
}
