import { toLocalDate } from '@/domain/calendar';
import { buildPredictionHistory, getPredictionHistoryRange } from '@/domain/goal/racePrediction';
import { selectCurrentGoal } from '@/storage/goalRepository';
import { selectBaseline, selectProfile } from '@/storage/profileRepository';
import { selectQualifyingRuns } from '@/storage/runStatisticsRepository';

export async function loadPredictionHistory(connection, today) {
  const { createdAt } = await selectProfile(connection);
  const { recent5kSec } = await selectBaseline(connection);
  const qualifyingRuns = await selectQualifyingRuns(connection, getPredictionHistoryRange(today));
  const onboardingDate = toLocalDate(new Date(createdAt));
  return {
    goal: await selectCurrentGoal(connection),
    points: buildPredictionHistory({ qualifyingRuns, recent5kSec, onboardingDate, today }),
  };
}
