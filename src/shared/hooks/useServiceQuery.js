import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

/**
 * Reads `loadData(services)` through react-query. The query reloads after every change that a
 * service announces, so queryKey only has to name the data and its parameters.
 */
export function useServiceQuery(queryKey, loadData, queryOptions) {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => loadData(services), ...queryOptions });
}
