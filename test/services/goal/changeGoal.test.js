import { addPastRun } from '@test/helpers/addPastRun';
import { dumpTables, findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { HALF_MARATHON_GOAL, MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { closeWeeksAt, setLocalTime } from '@test/helpers/planScenarios';
import { launchOnboardedServices } from '@test/helpers/testServices';

describe('changeGoal', () => {
  it.each([
    ['another kind', MARATHON_GOAL, WEIGHT_GOAL],
    ['another race', MARATHON_GOAL, HALF_MARATHON_GOAL],
    ['another race date', MARATHON_GOAL, { ...MARATHON_GOAL, targetDate: '2027-09-26' }],
    ['another targetLossKg', WEIGHT_GOAL, { ...WEIGHT_GOAL, targetLossKg: 5 }],
  ])('starts a new goal today for %s', async (_description, goal, newGoal) => {
    const app = await launchOnboardedServices({ goal });
    setLocalTime(app, '2027-03-17T07:00');

    await app.services.goal.changeGoal(newGoal);

    expect(await app.services.goal.getGoal()).toMatchObject({
      ...newGoal,
      startDate: '2027-03-17',
    });
  });

  it("keeps startDate when only a weight goal's targetDate changes", async () => {
    const app = await launchOnboardedServices({ goal: WEIGHT_GOAL });
    setLocalTime(app, '2027-03-17T07:00');

    await app.services.goal.changeGoal({ ...WEIGHT_GOAL, targetDate: '2027-08-01' });

    expect(await app.services.goal.getGoal()).toMatchObject({
      startDate: '2027-03-15',
      targetDate: '2027-08-01',
    });
  });

  it('changes no table for an identical goal', async () => {
    const { platform, services } = await launchOnboardedServices();
    const tablesBefore = dumpTables(platform);

    await services.goal.changeGoal(MARATHON_GOAL);

    expect(dumpTables(platform)).toEqual(tablesBefore);
  });

  it('restarts an achieved goal that is saved again', async () => {
    const app = await launchOnboardedServices({ goal: HALF_MARATHON_GOAL });
    await addPastRun(app, { distanceM: 21097, durationSec: 7000 });
    setLocalTime(app, '2027-03-17T07:00');

    await app.services.goal.changeGoal(HALF_MARATHON_GOAL);

    expect(await app.services.goal.getGoal()).toMatchObject({ status: 'active' });
  });

  it('starts a weight goal from the latest weigh-in', async () => {
    const app = await launchOnboardedServices();
    setLocalTime(app, '2027-03-17T07:00');
    await app.services.goal.logWeight({ localDate: '2027-03-16', weightKg: 72 });

    await app.services.goal.changeGoal(WEIGHT_GOAL);

    expect(await app.services.goal.getGoal()).toMatchObject({ startWeightKg: 72 });
  });

  it("keeps the current week's workouts", async () => {
    const { services } = await launchOnboardedServices();
    const { workouts } = await services.plan.getCurrentWeek();

    await services.goal.changeGoal(WEIGHT_GOAL);

    expect(await services.plan.getCurrentWeek()).toMatchObject({ workouts });
  });

  it("builds next Monday's week for the new goal", async () => {
    const app = await launchOnboardedServices();
    await app.services.goal.changeGoal(WEIGHT_GOAL);

    await closeWeeksAt(app, '2027-03-22T07:00');

    expect(await app.services.plan.getCurrentWeek()).toMatchObject({ goal: { kind: 'weight' } });
  });

  it('changes no table when any statement fails', async () => {
    const { platform, services } = await launchOnboardedServices();

    const statements = await findNonAtomicStatements(platform, () =>
      services.goal.changeGoal(WEIGHT_GOAL),
    );

    expect(statements).toEqual([]);
  });
});
