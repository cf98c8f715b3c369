import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StoredKey } from '../lib/queryKeys';
import { useInView } from './useInView';

/** Loads stored data, and again once its topic has changed and the screen is in view. */
export function useStored<Data>(key: StoredKey, load: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey: key,
    queryFn: load,
    subscribed: useInView(),
    placeholderData: keepPreviousData,
  });
}
