import { matchRuns } from '@/domain/plan/matchRuns';

const MONDAY = '2027-03-15';
const EASY_WORKOUT = { id: 1, localDate: MONDAY, targetDistanceM: 5000, targetDurationSec: null };
const LONG_WORKOUT = { ...EASY_WORKOUT, id: 2, targetDistanceM: 9000 };

function buildRun(overrides) {
  return {
    id: 10,
    localDate: MONDAY,
    distanceM: 5000,
    durationSec: 1800,
    plannedWorkoutId: null,
    ...overrides,
  };
}

describe('matchRuns', () => {
  it.each([
    [3500, true],
    [3499.6, true],
    [3499, false],
  ])('with a run of %d m marks a 5 km workout as done: %s', (distanceM, expected) => {
    const { runIdByWorkoutId } = matchRuns([buildRun({ distanceM })], [EASY_WORKOUT]);

    expect(runIdByWorkoutId.has(EASY_WORKOUT.id)).toBe(expected);
  });

  it('completes a walk-run by 70% of its duration', () => {
    const walkRun = { ...EASY_WORKOUT, targetDurationSec: 2400 };

    const { runIdByWorkoutId } = matchRuns(
      [buildRun({ distanceM: 2500, durationSec: 1680 })],
      [walkRun],
    );

    expect(runIdByWorkoutId).toEqual(new Map([[1, 10]]));
  });

  it('does not match a workout of another day', () => {
    const { workoutIdByRunId } = matchRuns([buildRun({ localDate: '2027-03-16' })], [EASY_WORKOUT]);

    expect(workoutIdByRunId).toEqual(new Map());
  });

  it('matches the workout whose distance is closest', () => {
    const { workoutIdByRunId } = matchRuns(
      [buildRun({ distanceM: 8000 })],
      [EASY_WORKOUT, LONG_WORKOUT],
    );

    expect(workoutIdByRunId).toEqual(new Map([[10, 2]]));
  });

  it('keeps the workout that a run was started from', () => {
    const run = buildRun({ plannedWorkoutId: LONG_WORKOUT.id });

    const { workoutIdByRunId } = matchRuns([run], [EASY_WORKOUT, LONG_WORKOUT]);

    expect(workoutIdByRunId).toEqual(new Map([[10, 2]]));
  });

  it('matches a run under 70% of the target', () => {
    const { workoutIdByRunId } = matchRuns([buildRun({ distanceM: 1000 })], [EASY_WORKOUT]);

    expect(workoutIdByRunId).toEqual(new Map([[10, 1]]));
  });

  it('lets a later run complete the workout of a short run', () => {
    const runs = [buildRun({ distanceM: 1000, plannedWorkoutId: 1 }), buildRun({ id: 11 })];

    const { runIdByWorkoutId } = matchRuns(runs, [EASY_WORKOUT]);

    expect(runIdByWorkoutId).toEqual(new Map([[1, 11]]));
  });

  it('leaves a run unmatched when the workout is already done', () => {
    const { workoutIdByRunId } = matchRuns([buildRun(), buildRun({ id: 11 })], [EASY_WORKOUT]);

    expect(workoutIdByRunId).toEqual(new Map([[10, 1]]));
  });

  it('does not give an earlier free run the workout that a later run was started from', () => {
    const runs = [buildRun(), buildRun({ id: 11, plannedWorkoutId: 1 })];

    const { runIdByWorkoutId } = matchRuns(runs, [EASY_WORKOUT]);

    expect(runIdByWorkoutId).toEqual(new Map([[1, 11]]));
  });

  it('gives no priority to a run whose workout has moved to another day', () => {
    const movedWorkout = { ...LONG_WORKOUT, localDate: '2027-03-18' };
    const runs = [buildRun({ plannedWorkoutId: 2 }), buildRun({ id: 11, plannedWorkoutId: 1 })];

    const { runIdByWorkoutId } = matchRuns(runs, [EASY_WORKOUT, movedWorkout]);

    expect(runIdByWorkoutId).toEqual(new Map([[1, 11]]));
  });
});
