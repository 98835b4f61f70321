import { QueryClient } from '@tanstack/react-query';

/** A request fails at once while offline. By default it would wait, and run after a reconnect. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
