import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The database is local, and only this app's mutations change it.
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // Edits already share unchanged rows, and storage relies on their identity.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
