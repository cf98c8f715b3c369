import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';

export function useIsSearching(): boolean {
  return useStoreInView(useServices().search.store, ({ isOpen }) => isOpen);
}

export function useSearchText(): string {
  return useStoreInView(useServices().search.store, ({ text }) => text);
}

export function useHasPick(): boolean {
  return useStoreInView(useServices().search.picked, ({ place, poiId }) => !!(place ?? poiId));
}
