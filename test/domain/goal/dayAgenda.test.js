import { getDayAgenda } from '@/domain/goal/dayAgenda';
import { MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';

const TUESDAY = '2027-03-16';
const TODAY = '2027-03-18';
const SUNDAY = '2027-03-21';

function buildWorkout(localDate, overrides) {
  return { id: 1, localDate, state: 'planned', runId: null, ...overrides };
}

function buildRun(overrides) {
  return { id: 1, localDate: TODAY, distanceM: 5000, plannedWorkoutId: null, ...overrides };
}

function getAgenda({ raceDate = null, goal, workouts = [], weekRuns = [] }) {
  return getDayAgenda({
    goal: goal ?? { ...MARATHON_GOAL, targetDate: raceDate },
    week: { workouts },
    weekRuns,
    today: TODAY,
  });
}

describe('getDayAgenda', () => {
  const doneWorkout = buildWorkout(TODAY, { id: 2, state: 'done', runId: 1 });

  it.each([
    ['workout', 'a planned workout', { workouts: [buildWorkout(TODAY)] }],
    [
      'workout',
      'a done and a planned workout',
      { workouts: [doneWorkout, buildWorkout(TODAY)], weekRuns: [buildRun()] },
    ],
    ['done', 'a done workout', { workouts: [doneWorkout], weekRuns: [buildRun()] }],
    ['done', 'a run without a workout', { weekRuns: [buildRun()] }],
    ['rest', "only another day's run", { weekRuns: [buildRun({ localDate: TUESDAY })] }],
    ['rest', "a weight goal's date", { goal: { ...WEIGHT_GOAL, targetDate: TODAY } }],
    ['race', 'the race and a workout', { raceDate: TODAY, workouts: [buildWorkout(TODAY)] }],
    ['race', 'the race and a warm-up run', { raceDate: TODAY, weekRuns: [buildRun()] }],
    [
      'raceDone',
      'a race measured short',
      { raceDate: TODAY, weekRuns: [buildRun({ distanceM: 41800 })] },
    ],
  ])('returns the kind %s for %s', (expected, _description, inputs) => {
    expect(getAgenda(inputs).kind).toBe(expected);
  });

  it('returns the run that was too short for the workout as partialRun', () => {
    const weekRuns = [buildRun({ id: 7, plannedWorkoutId: 1 })];

    expect(getAgenda({ workouts: [buildWorkout(TODAY)], weekRuns }).partialRun.id).toBe(7);
  });

  it('prefers the run that completed the workout to a later one', () => {
    const weekRuns = [buildRun({ id: 1 }), buildRun({ id: 2 })];

    expect(getAgenda({ workouts: [doneWorkout], weekRuns }).run.id).toBe(1);
  });
});

describe('nextEvent', () => {
  const skippedWorkout = buildWorkout(TUESDAY);

  it('prefers an upcoming workout to a skipped one', () => {
    const workouts = [skippedWorkout, buildWorkout(SUNDAY)];

    expect(getAgenda({ workouts }).nextEvent.workout.localDate).toBe(SUNDAY);
  });

  it('is a skipped workout when none is upcoming', () => {
    expect(getAgenda({ workouts: [skippedWorkout] }).nextEvent.workout.localDate).toBe(TUESDAY);
  });

  it.each([
    [SUNDAY, 'race'],
    [TUESDAY, 'none'],
  ])('ignores a skipped workout with a race on %s', (raceDate, kind) => {
    expect(getAgenda({ raceDate, workouts: [skippedWorkout] }).nextEvent).toEqual({ kind });
  });

  it('has the kind none when every workout is done', () => {
    const workouts = [buildWorkout(TUESDAY, { state: 'done' })];

    expect(getAgenda({ workouts }).nextEvent).toEqual({ kind: 'none' });
  });
});
