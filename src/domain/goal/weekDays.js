import { listWeekDates } from '@/domain/calendar';
import { sumBy } from '@/domain/math';

import { isRaceDay } from './raceGoal';

function summariseDay({ workouts, runs, isPast }) {
  const undoneWorkout = workouts.find((workout) => workout.state !== 'done');
  if (undoneWorkout) {
    const { type: workoutType, targetDistanceM: distanceM } = undoneWorkout;
    return { state: isPast ? 'skipped' : 'planned', workoutType, distanceM };
  }
  if (runs.length === 0) return { state: 'rest' };
  return {
    state: 'done',
    workoutType: workouts[0]?.type ?? null,
    distanceM: sumBy(runs, (run) => run.distanceM),
  };
}

/**
 * Returns `{ localDate, state, workoutType, distanceM }` for each day of `week`. distanceM is what
 * was run on a 'done' day, and what is due on a 'planned', 'skipped' or 'race' day. workoutType is
 * null for a free run, and a 'rest' day has neither.
 */
export function summariseWeekDays({ goal, week, weekRuns, today }) {
  return listWeekDates(week.weekStart).map((localDate) => {
    if (isRaceDay(goal, localDate)) {
      return { localDate, state: 'race', distanceM: goal.raceDistanceM };
    }
    const workouts = week.workouts.filter((workout) => workout.localDate === localDate);
    const runs = weekRuns.filter((run) => run.localDate === localDate);
    return { localDate, ...summariseDay({ workouts, runs, isPast: localDate < today }) };
  });
}
