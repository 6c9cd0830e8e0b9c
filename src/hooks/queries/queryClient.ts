import { QueryClient } from '@tanstack/react-query';

/** Queries read local storage: they run offline and refetch only when a write invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A route can hold 20 MB of points: release it with its last observer and never compare it.
        gcTime: 0,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
