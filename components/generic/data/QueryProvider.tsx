import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import type {AppLifecycle} from '../../../services/interfaces';

type QueryProviderProps = {appLifecycle: AppLifecycle; children: ReactNode};

/** Every query reads from the device, so none waits for a network or retries by itself. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

/** Stale queries are fetched again when the app returns to the foreground. */
export function QueryProvider({
  appLifecycle,
  children,
}: QueryProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribeToForeground(isForeground =>
      focusManager.setFocused(isForeground),
    );
    return () => {
      unsubscribe();
      focusManager.setFocused(undefined);
    };
  }, [appLifecycle]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
