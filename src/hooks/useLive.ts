import type { LiveState } from '../services/recorder/types';
import { useStoreInView } from './useInView';
import { useServices } from './useServices';

export function useLive<Selection>(select: (live: LiveState) => Selection): Selection {
  return useStoreInView(useServices().recorder.live, select);
}
