import { buildWorkout } from './buildWorkout';
import { isBeginner } from './continuousRunning';
import { hasNonAdjacentDays } from './runDays';
import { isWithinDuration, WORKOUT_LIMITS } from './workoutLimits';

const MIN_QUALITY_WEEK_M = 10000;
const TEST_INTERVAL_WEEKS = 6;
const MIN_TEST_CONTINUOUS_RUN_MIN = 30;
// In a shorter week, the 5K test would be longer than the long run.
const MIN_TEST_WEEK_M = 15000;

function isTestWeek({ weekNumber, distanceM, ability }) {
  const { minDistanceM, maxDurationMin } = WORKOUT_LIMITS.test5k;
  return (
    weekNumber % TEST_INTERVAL_WEEKS === 0 &&
    distanceM >= MIN_TEST_WEEK_M &&
    ability.continuousRunMin >= MIN_TEST_CONTINUOUS_RUN_MIN &&
    isWithinDuration(buildWorkout('test5k', minDistanceM, ability), maxDurationMin)
  );
}

function hasQualitySession({ phase, distanceM, days }) {
  return phase !== 'recovery' && distanceM >= MIN_QUALITY_WEEK_M && hasNonAdjacentDays(days);
}

function chooseQualityType(outline) {
  if (isTestWeek(outline)) return 'test5k';
  return outline.weekNumber % 2 === 1 ? 'interval' : 'tempo';
}

function chooseKeyTypes(outline) {
  if (outline.imminentRaceDay !== null) return [];
  if (outline.goal.kind === 'weight') return ['easy', 'walkrun'];
  return hasQualitySession(outline) ? ['long', chooseQualityType(outline)] : ['long'];
}

/** Returns workoutCount workout types, in the order of sortDaysByPriority. */
export function chooseWorkoutTypes(outline, workoutCount) {
  if (isBeginner(outline.ability.continuousRunMin)) return Array(workoutCount).fill('walkrun');
  if (workoutCount === 1) return ['easy'];
  const keyTypes = chooseKeyTypes(outline);
  return [...keyTypes, ...Array(workoutCount - keyTypes.length).fill('easy')];
}
