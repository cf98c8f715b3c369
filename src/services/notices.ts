import { createStore, type StoreApi } from 'zustand/vanilla';
import { explain, type FailureKind } from '../lib/failures';

export interface Notice {
  title: string;
  advice?: string;
  isFailure: boolean;
}

/** Brief messages over whichever screen is showing. A new one replaces the last. */
export interface Notices {
  store: StoreApi<{ notice: Notice | null }>;
  tell(title: string, advice?: string): void;
  fail(error: unknown, otherwise: FailureKind): void;
  dismiss(): void;
}

export function createNotices(): Notices {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  return {
    store,
    tell: (title, advice) => store.setState({ notice: { title, advice, isFailure: false } }),
    fail: (error, otherwise) =>
      store.setState({ notice: { ...explain(error, otherwise), isFailure: true } }),
    dismiss: () => store.setState({ notice: null }),
  };
}
