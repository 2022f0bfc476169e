import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useServices } from '@/shared/hooks/useServices';

/**
 * Returns the query of the location access and the actions that can change it. Like every query,
 * it reloads when the app returns to the foreground, as it does from the system settings.
 */
export function useLocationAccess() {
  const { location, logger } = useServices().platform;
  const query = useServiceQuery(['getAccess'], () => location.getAccess());

  async function reloadAfter(request) {
    await request.catch(logger.logError);
    await query.refetch();
  }

  return {
    query,
    requestAccess: () => reloadAfter(location.requestAccess()),
    requestBackgroundAccess: () => reloadAfter(location.requestBackgroundAccess()),
    openSettings: () => location.openSettings().catch(logger.logError),
  };
}
