import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** Returns the current local date. The services announce a change at midnight. */
export function useToday() {
  const { subscribeToChanges, getToday } = useServices();
  return useSyncExternalStore(subscribeToChanges, getToday);
}
