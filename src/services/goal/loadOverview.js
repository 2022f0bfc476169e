import { getDayAgenda } from '@/domain/goal/dayAgenda';
import { selectCurrentGoal } from '@/storage/goalRepository';
import { selectCurrentWeek } from '@/storage/planWeekRepository';
import { selectProfile } from '@/storage/profileRepository';
import { hasFinishedRun, selectRunsOnDate } from '@/storage/runStatisticsRepository';

import { loadCalorieGauges } from './loadCalorieGauges';
import { loadGoalProgress } from './loadGoalProgress';

/** Returns all that Home shows from one read, so that its panels appear together and agree. */
export async function loadOverview(connection, today) {
  const profile = await selectProfile(connection);
  const goal = await selectCurrentGoal(connection);
  const week = await selectCurrentWeek(connection);
  const todayRuns = await selectRunsOnDate(connection, today);
  return {
    today,
    goal,
    week,
    agenda: getDayAgenda({ goal, workouts: week.workouts, todayRuns, today }),
    hasRuns: await hasFinishedRun(connection),
    calorieGauges: await loadCalorieGauges(connection, { week, profile, today }),
    goalProgress: await loadGoalProgress(connection, { goal, week, profile, today }),
  };
}
