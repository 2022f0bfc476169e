import { getWeekRange } from '@/domain/calendar';
import { getDayAgenda } from '@/domain/goal/dayAgenda';
import { summariseWeekDays } from '@/domain/goal/weekDays';
import { selectCurrentGoal } from '@/storage/goalRepository';
import { selectCurrentWeek } from '@/storage/planWeekRepository';
import { selectProfile } from '@/storage/profileRepository';
import { hasFinishedRun, selectRunsInRange } from '@/storage/runRepository';

import { loadCalorieGauges } from './loadCalorieGauges';
import { loadGoalProgress } from './loadGoalProgress';

/** Returns all that Home shows from one read, so that its panels appear together and agree. */
export async function loadOverview(connection, today) {
  const profile = await selectProfile(connection);
  const goal = await selectCurrentGoal(connection);
  const week = await selectCurrentWeek(connection);
  const weekRuns = await selectRunsInRange(connection, getWeekRange(week.weekStart));
  return {
    today,
    goal,
    week,
    weekDays: summariseWeekDays({ goal, week, weekRuns, today }),
    agenda: getDayAgenda({ goal, week, weekRuns, today }),
    hasRuns: await hasFinishedRun(connection),
    calorieGauges: await loadCalorieGauges(connection, { week, profile, today }),
    goalProgress: await loadGoalProgress(connection, { goal, week, profile, today }),
  };
}
