import { listWorkoutValues } from '@test/helpers/planBuilders';
import {
  closeWeeksAt,
  findWorkout,
  launchTwentyKmPlan,
  recordEasyRun,
  restartTwentyKmPlan,
} from '@test/helpers/planScenarios';
import { recordTreadmillRun } from '@test/helpers/recordRun';

function keepEasySpeed({ services }, speedKmh) {
  return services.plan.keepStepSpeeds([{ kind: 'easy', speedKmh }], 'easy');
}

describe('a 5 km run in 25:00', () => {
  it("does not change this week's speeds", async () => {
    const app = await launchTwentyKmPlan();

    await recordTreadmillRun(app, { speedKmh: 12, durationSec: 1500 });

    expect(await app.services.plan.getTrainingSpeeds()).toMatchObject({ easyKmh: 8 });
  });

  it("raises next week's speeds", async () => {
    const app = await launchTwentyKmPlan();
    await recordTreadmillRun(app, { speedKmh: 12, durationSec: 1500 });

    await closeWeeksAt(app, '2027-03-22T07:00');

    expect(await app.services.plan.getTrainingSpeeds()).toMatchObject({ easyKmh: 10 });
  });
});

describe("deleting the run that set this week's speeds", () => {
  it('lowers the speeds of the undone workouts', async () => {
    const app = await launchTwentyKmPlan();
    const runId = await recordTreadmillRun(app, { speedKmh: 12, durationSec: 1500 });
    await closeWeeksAt(app, '2027-03-29T07:00');

    await app.services.history.deleteRun(runId);

    expect(await findWorkout(app, 'easy')).toMatchObject({ speedKmh: 8 });
  });
});

describe('keepStepSpeeds', () => {
  it("changes that kind of step in this week's undone workouts only", async () => {
    const app = await launchTwentyKmPlan();
    await recordEasyRun(app, 5000);

    await keepEasySpeed(app, 8.4);

    const week = await app.services.plan.getCurrentWeek();
    expect(listWorkoutValues(week, 'speedKmh')).toEqual([8, 9.8, 8.4]);
  });

  it('applies to later weeks', async () => {
    const app = await launchTwentyKmPlan();
    await keepEasySpeed(app, 8.4);

    await closeWeeksAt(app, '2027-03-22T07:00');

    expect(await findWorkout(app, 'easy')).toMatchObject({ speedKmh: 8.4 });
  });

  it('shortens a workout that a slower speed would take past its duration limit', async () => {
    const app = await launchTwentyKmPlan({ fitness: { longestRunMin: 120, runsPerWeek: 5 } });

    await keepEasySpeed(app, 6);

    expect(await findWorkout(app, 'long')).toMatchObject({ targetDistanceM: 18000 });
  });

  it('is undone by restartVolume', async () => {
    const app = await launchTwentyKmPlan();
    await keepEasySpeed(app, 8.4);

    await restartTwentyKmPlan(app);

    expect(await app.services.plan.getTrainingSpeeds()).toMatchObject({ easyKmh: 8 });
  });
});
