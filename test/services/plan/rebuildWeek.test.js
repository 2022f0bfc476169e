import { listWorkoutValues, summariseWorkouts } from '@test/helpers/planBuilders';
import {
  closeWeeksAt,
  launchTwentyKmPlan,
  recordEasyRun,
  restartTwentyKmPlan,
} from '@test/helpers/planScenarios';

/** Week 2 has 11 km, after 10 km of 20 km. */
async function launchShrunkWeek() {
  const app = await launchTwentyKmPlan();
  await recordEasyRun(app, 10000);
  await closeWeeksAt(app, '2027-03-23T07:00');
  return app;
}

describe('keepLastWeekDistance', () => {
  it("restores last week's planned distance", async () => {
    const { services } = await launchShrunkWeek();

    await services.plan.keepLastWeekDistance();

    expect(await services.plan.getCurrentWeek()).toMatchObject({
      plannedDistanceM: 20000,
      volumeReason: 'kept',
    });
  });

  it('leaves a done workout as it was', async () => {
    const app = await launchShrunkWeek();
    await recordEasyRun(app, 2800);

    await app.services.plan.keepLastWeekDistance();

    expect(summariseWorkouts(await app.services.plan.getCurrentWeek())).toEqual([
      [1, 'easy', 2800],
      [3, 'tempo', 6000],
      [6, 'long', 9000],
    ]);
  });

  it('does not apply run days that were chosen this week', async () => {
    const { services } = await launchShrunkWeek();
    await services.profile.updatePreferences({ runDays: [2, 5] });

    await services.plan.keepLastWeekDistance();

    expect(listWorkoutValues(await services.plan.getCurrentWeek(), 'day')).toEqual([1, 3, 6]);
  });
});

describe('restartVolume', () => {
  it('plans the rest of the week at the first-week size, from today', async () => {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-06-11T07:00');

    await restartTwentyKmPlan(app);

    expect(summariseWorkouts(await app.services.plan.getCurrentWeek())).toEqual([
      [4, 'easy', 5000],
      [6, 'long', 9000],
    ]);
  });

  it('is followed by a full week at the first-week volume', async () => {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-06-11T07:00');
    await restartTwentyKmPlan(app);
    await recordEasyRun(app, 10000);

    await closeWeeksAt(app, '2027-06-14T07:00');

    expect(await app.services.plan.getCurrentWeek()).toMatchObject({ plannedDistanceM: 20000 });
  });
});
