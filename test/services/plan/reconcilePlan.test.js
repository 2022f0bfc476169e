import { addPastRun } from '@test/helpers/addPastRun';
import { listWorkoutValues } from '@test/helpers/planBuilders';
import {
  closeWeeksAt,
  findWorkout,
  launchTwentyKmPlan,
  recordEasyRun,
  restartTwentyKmPlan,
} from '@test/helpers/planScenarios';
import { startTreadmillRun } from '@test/helpers/recordRun';

/** Week 2 has 16 km, after a week of 20 km without a run. */
async function launchSecondWeek() {
  const app = await launchTwentyKmPlan();
  await closeWeeksAt(app, '2027-03-23T07:00');
  return app;
}

function addRunToFirstWeek(app, distanceM = 10000) {
  return addPastRun(app, { startedAt: '2027-03-21T09:00', distanceM, durationSec: distanceM / 2 });
}

async function getPlannedDistanceM({ services }) {
  const week = await services.plan.getCurrentWeek();
  return week.plannedDistanceM;
}

describe('a done workout of the current week', () => {
  it('reopens when its run is deleted', async () => {
    const app = await launchTwentyKmPlan();
    const runId = await recordEasyRun(app, 5000);

    await app.services.history.deleteRun(runId);

    expect(await findWorkout(app, 'easy')).toMatchObject({ state: 'planned', runId: null });
  });

  it('reopens when its run is edited to under 70% of the target', async () => {
    const app = await launchTwentyKmPlan();
    const runId = await recordEasyRun(app, 5000);

    await app.services.history.editRunDistance({ runId, distanceM: 3400 });

    expect(await findWorkout(app, 'easy')).toMatchObject({ state: 'planned', runId: null });
  });
});

describe('a run added to last week', () => {
  it("completes that day's missed workout", async () => {
    const app = await launchSecondWeek();

    await addRunToFirstWeek(app);

    const lastWeek = await app.services.plan.getWeek('2027-03-15');
    expect(listWorkoutValues(lastWeek, 'state')).toEqual(['missed', 'missed', 'done']);
  });

  it('rebuilds this week', async () => {
    const app = await launchSecondWeek();

    await addRunToFirstWeek(app);

    expect(await getPlannedDistanceM(app)).toBe(11000);
  });

  it('rebuilds this week again when it is deleted', async () => {
    const app = await launchSecondWeek();
    const runId = await addRunToFirstWeek(app);

    await app.services.history.deleteRun(runId);

    expect(await getPlannedDistanceM(app)).toBe(16000);
  });

  it('does not rebuild this week once one of its workouts is done', async () => {
    const app = await launchSecondWeek();
    await recordEasyRun(app, 4000);

    await addRunToFirstWeek(app);

    expect(await getPlannedDistanceM(app)).toBe(16000);
  });

  it('does not rebuild a restarted week', async () => {
    const app = await launchSecondWeek();
    await restartTwentyKmPlan(app);

    await addRunToFirstWeek(app);

    expect(await getPlannedDistanceM(app)).toBe(20000);
  });

  it('does not replace the workout in progress', async () => {
    const app = await launchSecondWeek();
    const workout = await findWorkout(app, 'easy');
    await startTreadmillRun(app, { workoutId: workout.id });

    await addRunToFirstWeek(app);

    expect(await findWorkout(app, 'easy')).toMatchObject({
      targetDistanceM: 4000,
      isInProgress: true,
    });
  });

  it.each([
    [10000, 20000],
    [20000, 22000],
  ])('of %d m makes a week kept at 20 km %d m', async (distanceM, expectedM) => {
    const app = await launchSecondWeek();
    await app.services.plan.keepLastWeekDistance();

    await addRunToFirstWeek(app, distanceM);

    expect(await getPlannedDistanceM(app)).toBe(expectedM);
  });
});

describe('a run added to an earlier week', () => {
  it("changes only that week's total", async () => {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-03-29T07:00');

    await addRunToFirstWeek(app);

    expect(
      app.platform.database.queryRows('SELECT plannedDistanceM, actualDistanceM FROM PlanWeek'),
    ).toEqual([
      { plannedDistanceM: 20000, actualDistanceM: 10000 },
      { plannedDistanceM: 16000, actualDistanceM: 0 },
      { plannedDistanceM: 12800, actualDistanceM: 0 },
    ]);
  });
});

describe('a run added to the week before the plan began', () => {
  it('does not change the first week', async () => {
    const app = await launchTwentyKmPlan();

    await addPastRun(app, { startedAt: '2027-03-14T09:00' });

    expect(await getPlannedDistanceM(app)).toBe(20000);
  });
});
