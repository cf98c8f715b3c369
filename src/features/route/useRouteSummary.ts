import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { summariseRoute, type RouteSummary } from './routeSummary';

/** Null when no route is followed. */
export function useRouteSummary(): RouteSummary | null {
  const { followed, progress } = useServices().route;
  const units = useSetting('units');
  const name = useStoreInView(followed, ({ route }) => route?.name);
  return useStoreInView(progress, (now) =>
    name === undefined ? null : summariseRoute(name, now, units),
  );
}
