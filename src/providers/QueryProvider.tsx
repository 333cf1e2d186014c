import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState, type PropsWithChildren, type ReactNode} from 'react';

function createQueryClient(): QueryClient {
  // With gcTime 0 only mounted screens hold results, so a form never opens on a stale record.
  const localOptions = {
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  } as const;
  return new QueryClient({
    defaultOptions: {
      queries: {...localOptions, staleTime: Infinity},
      mutations: localOptions,
    },
  });
}

export function QueryProvider({children}: PropsWithChildren): ReactNode {
  const [client] = useState(createQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
