import { addLocalDays, DAYS_PER_WEEK } from '@/domain/calendar';
import { compareEfforts, getPredictionRange, predictRaceTime } from '@/domain/prediction';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';

const HISTORY_WEEK_COUNT = 26;

function toRunEffort({ id, localDate, workoutType, distanceM, durationSec }) {
  const kind = workoutType === 'test5k' ? 'test' : 'run';
  return { kind, runId: id, localDate, distanceM, durationSec };
}

/**
 * Returns `{ halfSec, fullSec, source }` in whole seconds, or null without an effort. `source` is
 * the effort with the fastest prediction. Its kind is 'run', 'test' or 'entered' (recent5kSec).
 */
export function buildPrediction(qualifyingRuns, recent5kSec) {
  const enteredEfforts = recent5kSec
    ? [{ kind: 'entered', distanceM: RACE_DISTANCES_M.fiveK, durationSec: recent5kSec }]
    : [];
  const [source] = [...qualifyingRuns.map(toRunEffort), ...enteredEfforts].sort(compareEfforts);
  if (!source) return null;
  return {
    halfSec: Math.round(predictRaceTime(source, RACE_DISTANCES_M.half)),
    fullSec: Math.round(predictRaceTime(source, RACE_DISTANCES_M.full)),
    source,
  };
}

function listSampleDates(today) {
  return Array.from({ length: HISTORY_WEEK_COUNT + 1 }, (_, weekIndex) =>
    addLocalDays(today, (weekIndex - HISTORY_WEEK_COUNT) * DAYS_PER_WEEK),
  );
}

/** Returns the date range of the runs that buildPredictionHistory needs. */
export function getPredictionHistoryRange(today) {
  const [firstDate] = listSampleDates(today);
  return { fromDate: getPredictionRange(firstDate).fromDate, toDate: today };
}

/**
 * Returns `{ localDate, halfSec, fullSec }` points, oldest first: one a week up to `today`, and one
 * on onboardingDate and on each date whose run set the prediction.
 */
export function buildPredictionHistory({ qualifyingRuns, recent5kSec, onboardingDate, today }) {
  const sampleDates = listSampleDates(today);
  const fixedDates = [onboardingDate, ...sampleDates];
  const runDates = qualifyingRuns.map((run) => run.localDate);
  // Sorted once, so that each date needs only the first run inside its range.
  const sortedRuns = [...qualifyingRuns].sort(compareEfforts);

  function buildPoints(localDate) {
    const { fromDate, toDate } = getPredictionRange(localDate);
    const bestRun = sortedRuns.find((run) => run.localDate >= fromDate && run.localDate <= toDate);
    const runs = bestRun ? [bestRun] : [];
    const prediction = buildPrediction(runs, localDate >= onboardingDate ? recent5kSec : null);
    if (!prediction) return [];
    const { halfSec, fullSec, source } = prediction;
    const isIncluded = fixedDates.includes(localDate) || source.localDate === localDate;
    return isIncluded ? [{ localDate, halfSec, fullSec }] : [];
  }

  return [...new Set([...fixedDates, ...runDates])]
    .filter((localDate) => localDate >= sampleDates[0] && localDate <= today)
    .sort()
    .flatMap(buildPoints);
}
