import { useServices } from '@/shared/hooks/useServices';

/**
 * Returns a function that loads the summary of the app's data. It is not a query, because it reads
 * every run and opening Settings must not. On failure it resolves to undefined, so that damaged
 * data can still be backed up or deleted.
 */
export function useSummaryLoader() {
  const { backup, platform } = useServices();
  return () => backup.getDataSummary().catch(platform.logger.logError);
}
