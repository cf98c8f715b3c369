import type { LocationStatus } from '../services/locationControl';
import { useStoreInView } from './useInView';
import { useServices } from './useServices';

export function useLocationStatus(): LocationStatus {
  return useStoreInView(useServices().locationControl.store, (status) => status);
}
