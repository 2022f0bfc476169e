import { calculateReferenceSpeed } from '@/domain/plan/trainingSpeeds';
import { getPredictionRange } from '@/domain/prediction';
import { selectCurrentGoal } from '@/storage/goalRepository';
import { selectKeptSpeeds } from '@/storage/keptSpeedRepository';
import { selectBaseline, selectProfile } from '@/storage/profileRepository';
import { selectQualifyingRuns } from '@/storage/runStatisticsRepository';

/** Returns the PlanInputs of buildPlanWeek.js, counting the runs up to lastRunDate. */
export async function loadPlanInputs(connection, lastRunDate) {
  const { runDays } = await selectProfile(connection);
  const baseline = await selectBaseline(connection);
  const qualifyingRuns = await selectQualifyingRuns(connection, getPredictionRange(lastRunDate));
  return {
    goal: await selectCurrentGoal(connection),
    baseline,
    runDays,
    referenceSpeedKmh: calculateReferenceSpeed(baseline.recent5kSec, qualifyingRuns),
    keptSpeeds: await selectKeptSpeeds(connection),
  };
}
