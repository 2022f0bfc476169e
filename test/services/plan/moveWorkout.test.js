import { listWorkoutValues, summariseWorkouts } from '@test/helpers/planBuilders';
import {
  findWorkout,
  launchTwentyKmPlan,
  recordEasyRun,
  setLocalTime,
} from '@test/helpers/planScenarios';
import { startTreadmillRun } from '@test/helpers/recordRun';

async function moveWorkoutOfType(app, type, day) {
  const workout = await findWorkout(app, type);
  await app.services.plan.moveWorkout({ workoutId: workout.id, day });
}

async function startWorkoutOfType(app, type) {
  const workout = await findWorkout(app, type);
  await startTreadmillRun(app, { workoutId: workout.id });
}

describe('moveWorkout', () => {
  it('moves a workout to a rest day', async () => {
    const app = await launchTwentyKmPlan();

    await moveWorkoutOfType(app, 'long', 5);

    expect(await findWorkout(app, 'long')).toMatchObject({ day: 5, localDate: '2027-03-20' });
  });

  it('swaps it with the undone workout of that day', async () => {
    const app = await launchTwentyKmPlan();

    await moveWorkoutOfType(app, 'easy', 3);

    const week = await app.services.plan.getCurrentWeek();
    expect(listWorkoutValues(week, 'type')).toEqual(['interval', 'easy', 'long']);
  });

  it('completes it with a run already made on that day', async () => {
    const app = await launchTwentyKmPlan();
    setLocalTime(app, '2027-03-16T07:00');
    const runId = await recordEasyRun(app, 5000);

    await moveWorkoutOfType(app, 'easy', 1);

    expect(await findWorkout(app, 'easy')).toMatchObject({ state: 'done', runId });
  });

  it('rejects a done workout', async () => {
    const app = await launchTwentyKmPlan();
    await recordEasyRun(app, 5000);

    await expect(moveWorkoutOfType(app, 'easy', 1)).rejects.toThrow(
      'workoutId 1 cannot move to day 1 on 2027-03-15',
    );
  });
});

describe("starting another day's workout", () => {
  it("swaps it with today's undone workout", async () => {
    const app = await launchTwentyKmPlan();

    await startWorkoutOfType(app, 'long');

    expect(summariseWorkouts(await app.services.plan.getCurrentWeek())).toEqual([
      [0, 'long', 9000],
      [3, 'interval', 6000],
      [6, 'easy', 5000],
    ]);
  });

  it("leaves today's done workout on its day", async () => {
    const app = await launchTwentyKmPlan();
    await recordEasyRun(app, 5000);

    await startWorkoutOfType(app, 'long');

    expect(listWorkoutValues(await app.services.plan.getCurrentWeek(), 'day')).toEqual([0, 0, 3]);
  });
});
