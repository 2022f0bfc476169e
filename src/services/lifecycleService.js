import { addLocalDays, parseLocalDate } from '@/domain/calendar';

/** Keeps the stored data current at launch, on returning to the foreground and at midnight. */
export function createLifecycleService(context, { plan, recorder, backup }) {
  const { appState, clock, logger } = context.platform;
  let cancelMidnightTimeout = null;
  let unsubscribeFromAppState = null;

  function scheduleMidnightRefresh() {
    const midnightMs = parseLocalDate(addLocalDays(context.getToday(), 1)).getTime();
    cancelMidnightTimeout?.();
    cancelMidnightTimeout = clock.startTimeout(refreshCalendar, midnightMs - clock.getTimeMs());
  }

  async function refreshCalendar() {
    scheduleMidnightRefresh();
    // A full disk must not fail the launch; the next refresh retries.
    await plan.closeElapsedWeeks().catch(logger.logError);
    context.announceChange();
  }

  async function enterForeground() {
    await recorder.recoverRun();
    await refreshCalendar();
  }

  async function handleAppStateChange(isActive) {
    if (isActive) await enterForeground().catch(logger.logError);
  }

  /** Call when the user opens the app. Rejects if the database cannot be opened. */
  async function launchApp() {
    await enterForeground();
    unsubscribeFromAppState?.();
    unsubscribeFromAppState = appState.subscribe(handleAppStateChange);
    await backup.eraseResidualData();
  }

  return { launchApp };
}
