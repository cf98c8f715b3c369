import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTrendLog, type TrendLog } from '../../domain/trends/trendLog';
import type { Core } from '../core';

export interface TrendService {
  /** The current or last ride: null before its first point, and a new object after each batch. */
  store: StoreApi<{ ride: Pick<TrendLog, 'read'> | null }>;
}

export function createTrendService({ recorder }: Core): TrendService {
  const store: TrendService['store'] = createStore(() => ({ ride: null }));
  let log = createTrendLog();
  recorder.observe({
    clear() {
      log = createTrendLog();
      store.setState({ ride: null });
    },
    add(points) {
      points.forEach(log.add);
      store.setState({ ride: { read: log.read } });
    },
  });
  return { store };
}
