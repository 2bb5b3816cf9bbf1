import { QueryClient } from '@tanstack/react-query';

// Every query reads the local database: it needs no network, and only a write makes it stale.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});
