import type { Topic } from '../lib/queryKeys';

/** Tells whoever shows or mirrors stored data that it was saved, imported or deleted. */
export interface Changes {
  announce(...topics: Topic[]): void;
  subscribe(listener: (topic: Topic) => void): () => void;
}

export function createChanges(): Changes {
  const listeners = new Set<(topic: Topic) => void>();
  return {
    announce(...topics) {
      for (const topic of topics) listeners.forEach((listener) => listener(topic));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
