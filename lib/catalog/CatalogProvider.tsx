import {
  focusManager,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/lib/services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => console.info(`Query ${query.queryHash} failed: ${error.message}`),
    }),
    defaultOptions: {
      queries: {
        // Without a network, a cache file must still be read and a download must fail, not pause.
        networkMode: 'always',
        refetchOnReconnect: true,
        // The request timeout is the longest wait that a reader sees.
        retry: false,
        gcTime: Infinity,
      },
    },
  });
}

/** Repeats a failed or stale download when the app or the network connection returns. */
export function CatalogProvider({ children }: { children: ReactNode }) {
  const { appState, connectivity } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    focusManager.setFocused(appState.isForeground());
    return appState.subscribe((isForeground) => focusManager.setFocused(isForeground));
  }, [appState]);

  useEffect(() => {
    onlineManager.setOnline(connectivity.isOnline());
    return connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [connectivity]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
