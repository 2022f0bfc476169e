import { calculateTrainingSpeeds } from '@/domain/plan/trainingSpeeds';
import { selectKeptSpeeds } from '@/storage/keptSpeedRepository';
import { selectCurrentWeek } from '@/storage/planWeekRepository';

/** Returns the speeds of the current week's workouts, or null before onboarding. */
export async function loadTrainingSpeeds(connection) {
  const week = await selectCurrentWeek(connection);
  if (!week) return null;
  return calculateTrainingSpeeds({
    goal: week.goal,
    phase: week.phase,
    referenceSpeedKmh: week.referenceSpeedKmh,
    keptSpeeds: await selectKeptSpeeds(connection),
  });
}
