import type { Poi } from '../../domain/poi';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';

export function usePois(): readonly Poi[] {
  return useStoreInView(useServices().pois.store, ({ pois }) => pois);
}

export function usePoi(id: string | null): Poi | undefined {
  return useStoreInView(useServices().pois.store, ({ pois }) =>
    id === null ? undefined : pois.find((poi) => poi.id === id),
  );
}
