import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../hooks/useServices';

// The data is on the phone: it needs no network, and goes stale only when a service says so.
const LOCAL_DATA = {
  queries: { networkMode: 'always', retry: false, staleTime: Infinity },
  mutations: { networkMode: 'always' },
} as const;

export function StoredDataProvider({ children }: PropsWithChildren): ReactNode {
  const { changes } = useServices();
  const [client] = useState(() => new QueryClient({ defaultOptions: LOCAL_DATA }));
  useEffect(
    () => changes.subscribe((topic) => void client.invalidateQueries({ queryKey: [topic] })),
    [changes, client],
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
