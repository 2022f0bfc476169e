import { QueryCache, QueryClient } from '@tanstack/react-query';

import { PROFILE_QUERY_KEY } from './hooks/useProfile';

export function createQueryClient(logger) {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logger.logError(error) }),
    defaultOptions: {
      // SQLite needs no network and changes only through the services. With gcTime 0, a screen
      // that opens never starts from outdated cached data.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The profile reloads first: once all data is deleted, the other queries have nothing to read. */
export async function reloadQueries(queryClient) {
  await queryClient.invalidateQueries({ queryKey: [PROFILE_QUERY_KEY] });
  if (!queryClient.getQueryData([PROFILE_QUERY_KEY])) return;
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== PROFILE_QUERY_KEY,
  });
}
