import { getWeekRange } from '@/domain/calendar';
import { formatCalories, formatDistance } from '@/shared/utils/formatQuantity';
import { selectProfile } from '@/storage/profileRepository';
import { selectRunTotals } from '@/storage/runStatisticsRepository';

function buildWidgetData({ distanceM, kcal, runCount }, plannedDistanceM, units) {
  return {
    distance: formatDistance(distanceM, units),
    plannedDistance: formatDistance(plannedDistanceM, units),
    calories: formatCalories(kcal),
    runCount,
    progress: distanceM >= plannedDistanceM ? 1 : distanceM / plannedDistanceM,
  };
}

/** Supplies the home screen widget, and updates it after every change. */
export function createWidgetService(context, { plan }) {
  const { platform, database, getToday } = context;

  /** Resolves to null before onboarding. An interrupted run is left for the user to decide on. */
  async function loadWidgetData() {
    await plan.closeElapsedWeeks();
    const [profile, week, totals] = await Promise.all([
      database.read(selectProfile),
      plan.getCurrentWeek(),
      database.read((connection) => selectRunTotals(connection, getWeekRange(getToday()))),
    ]);
    return profile && buildWidgetData(totals, week.plannedDistanceM, profile.units);
  }

  context.subscribeToChanges(() => {
    loadWidgetData().then(platform.widget.update).catch(platform.logger.logError);
  });

  return { loadWidgetData };
}
