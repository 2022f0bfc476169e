import { METRES_PER_MILE } from '@/domain/units';
import { addPastRun } from '@test/helpers/addPastRun';
import { getGoalStatus } from '@test/helpers/goalScenarios';
import { HALF_MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { closeWeeksAt } from '@test/helpers/planScenarios';
import { launchOnboardedServices } from '@test/helpers/testServices';

describe('sub-2:00 half marathon goal', () => {
  const GOAL_RUN = { distanceM: 21097, durationSec: 7199 };

  it.each([
    ['achieved', 'the distance in 1:59:59', GOAL_RUN],
    ['achieved', 'the distance within a longer run', { distanceM: 24000, durationSec: 7800 }],
    ['achieved', 'a run entered as 13.1 mi', { ...GOAL_RUN, distanceM: 13.1 * METRES_PER_MILE }],
    ['active', 'the distance in 2:00:00', { ...GOAL_RUN, durationSec: 7200 }],
    ['active', 'a run 1 m short', { ...GOAL_RUN, distanceM: 21096 }],
    ['active', 'a run before startDate', { ...GOAL_RUN, startedAt: '2027-03-14T09:00' }],
  ])('is %s after %s', async (expected, _description, entry) => {
    const app = await launchOnboardedServices({ goal: HALF_MARATHON_GOAL });

    await addPastRun(app, entry);

    expect(await getGoalStatus(app)).toBe(expected);
  });

  it('is active again after the achieving run is deleted', async () => {
    const app = await launchOnboardedServices({ goal: HALF_MARATHON_GOAL });
    const runId = await addPastRun(app, GOAL_RUN);

    await app.services.history.deleteRun(runId);

    expect(await getGoalStatus(app)).toBe('active');
  });

  it("is active again after the achieving run's distance is reduced", async () => {
    const app = await launchOnboardedServices({ goal: HALF_MARATHON_GOAL });
    const runId = await addPastRun(app, GOAL_RUN);

    await app.services.history.editRunDistance({ runId, distanceM: 21000 });

    expect(await getGoalStatus(app)).toBe('active');
  });

  it('keeps planning weeks once it is achieved', async () => {
    const app = await launchOnboardedServices({ goal: HALF_MARATHON_GOAL });
    await addPastRun(app, GOAL_RUN);

    await closeWeeksAt(app, '2027-03-22T07:00');

    expect(await app.services.plan.getCurrentWeek()).toMatchObject({
      weekStart: '2027-03-22',
      goal: { status: 'achieved' },
    });
  });
});

describe('goal of losing 0.5 kg (3,850 kcal)', () => {
  const goal = { ...WEIGHT_GOAL, targetLossKg: 0.5 };
  const RUN_OF_1934_KCAL = { distanceM: 25000, durationSec: 9000 };

  it('is achieved once the runs have burned the target', async () => {
    const app = await launchOnboardedServices({ goal });
    await addPastRun(app, RUN_OF_1934_KCAL);

    await addPastRun(app, RUN_OF_1934_KCAL);

    expect(await getGoalStatus(app)).toBe('achieved');
  });

  it('ignores a run before startDate', async () => {
    const app = await launchOnboardedServices({ goal });
    await addPastRun(app, RUN_OF_1934_KCAL);

    await addPastRun(app, { ...RUN_OF_1934_KCAL, startedAt: '2027-03-14T09:00' });

    expect(await getGoalStatus(app)).toBe('active');
  });

  it('is active again after the achieving run is deleted', async () => {
    const app = await launchOnboardedServices({ goal });
    await addPastRun(app, RUN_OF_1934_KCAL);
    const runId = await addPastRun(app, RUN_OF_1934_KCAL);

    await app.services.history.deleteRun(runId);

    expect(await getGoalStatus(app)).toBe('active');
  });
});
