import { selectWorkout } from '@/storage/plannedWorkoutRepository';
import { selectCurrentWeek, selectWeek } from '@/storage/planWeekRepository';

import { keepStepSpeeds } from './changeSpeeds';
import { closeDueWeeks, findDueWeek } from './closeWeeks';
import { loadTrainingSpeeds } from './loadTrainingSpeeds';
import { moveWorkout } from './moveWorkout';
import { keepLastWeekDistance } from './rebuildWeek';
import { findWeekToReopen, reopenWeek } from './reopenWeek';

export function createPlanService({ database, commitChange, getToday }) {
  /** Every announced change updates the widget, which calls this, so it announces only if needed. */
  async function closeElapsedWeeks() {
    const today = getToday();
    if (await database.read((connection) => findDueWeek(connection, today))) {
      await commitChange((transaction) => closeDueWeeks(transaction, today));
    } else if (await database.read((connection) => findWeekToReopen(connection, today))) {
      await commitChange((transaction) => reopenWeek(transaction, today));
    }
  }

  return {
    closeElapsedWeeks,
    getCurrentWeek: () => database.read(selectCurrentWeek),
    getWeek: (weekStart) => database.read((connection) => selectWeek(connection, weekStart)),
    getWorkout: (workoutId) => database.read((connection) => selectWorkout(connection, workoutId)),
    getTrainingSpeeds: () => database.read(loadTrainingSpeeds),
    moveWorkout: ({ workoutId, day }) =>
      commitChange((transaction) =>
        moveWorkout(transaction, { workoutId, day, today: getToday() }),
      ),
    keepLastWeekDistance: () => commitChange(keepLastWeekDistance),
    keepStepSpeeds: (stepSpeeds, workoutType) =>
      commitChange((transaction) => keepStepSpeeds(transaction, { stepSpeeds, workoutType })),
  };
}
