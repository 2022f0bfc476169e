import { addLocalDays } from '@/domain/calendar';
import { addPastRun } from '@test/helpers/addPastRun';
import { getGoalProgress } from '@test/helpers/goalScenarios';
import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { setLocalTime } from '@test/helpers/planScenarios';
import { launchOnboardedServices } from '@test/helpers/testServices';

/** Onboards at 70 kg on 15 March with a goal of losing 4 kg, and sets the clock to 18 March. */
async function launchWeightGoal() {
  const app = await launchOnboardedServices({ goal: WEIGHT_GOAL });
  setLocalTime(app, '2027-03-18T07:00');
  return app;
}

describe('logWeight', () => {
  it.each([
    ['2027-03-18', 69],
    ['2027-03-01', 70],
  ])("with 69 kg on %s leaves the profile's weightKg at %d", async (localDate, weightKg) => {
    const { services } = await launchWeightGoal();

    await services.goal.logWeight({ localDate, weightKg: 69 });

    expect(await services.profile.getProfile()).toMatchObject({ weightKg });
  });

  it('replaces the weigh-in of the same localDate', async () => {
    const { services } = await launchWeightGoal();

    await services.goal.logWeight({ localDate: '2027-03-15', weightKg: 80 });

    const { weighIns } = await services.goal.getWeightHistory();
    expect(weighIns).toEqual([{ localDate: '2027-03-15', weightKg: 80 }]);
  });

  it.each([
    ["the goal's startDate", '2027-03-15', 76],
    ['a later date', '2027-03-18', 66],
  ])(
    'with 80 kg on %s (%s) gives a targetWeightKg of %d',
    async (_description, localDate, targetWeightKg) => {
      const { services } = await launchWeightGoal();

      await services.goal.logWeight({ localDate, weightKg: 80 });

      expect(await services.goal.getWeightHistory()).toMatchObject({ targetWeightKg });
    },
  );

  it('keeps the kcal of past runs', async () => {
    const app = await launchWeightGoal();
    await addPastRun(app);

    await app.services.goal.logWeight({ localDate: '2027-03-18', weightKg: 60 });

    expect((await getGoalProgress(app)).burnedKcal).toBeCloseTo(386.75);
  });
});

describe('deleteWeighIn', () => {
  it("returns the profile's weightKg to the previous weigh-in", async () => {
    const { services } = await launchWeightGoal();
    await services.goal.logWeight({ localDate: '2027-03-18', weightKg: 96 });

    await services.goal.deleteWeighIn('2027-03-18');

    expect(await services.profile.getProfile()).toMatchObject({ weightKg: 70 });
  });

  it('starts the goal from the next weigh-in when the first is deleted', async () => {
    const { services } = await launchWeightGoal();
    await services.goal.logWeight({ localDate: '2027-03-18', weightKg: 80 });

    await services.goal.deleteWeighIn('2027-03-15');

    expect(await services.goal.getGoal()).toMatchObject({ startWeightKg: 80 });
  });

  it('rejects for the only weigh-in', async () => {
    const { services } = await launchWeightGoal();

    await expect(services.goal.deleteWeighIn('2027-03-15')).rejects.toThrow(RangeError);
  });
});

describe('getWeightHistory', () => {
  it('starts at the 180th latest weigh-in', async () => {
    const { services } = await launchWeightGoal();
    for (let dayCount = 1; dayCount <= 200; dayCount += 1) {
      await services.goal.logWeight({
        localDate: addLocalDays('2027-03-15', -dayCount),
        weightKg: 71,
      });
    }

    const { weighIns } = await services.goal.getWeightHistory();

    expect(weighIns[0].localDate).toBe('2026-09-17');
  });

  it('has no targetWeightKg for a race goal', async () => {
    const { services } = await launchOnboardedServices();

    expect(await services.goal.getWeightHistory()).toMatchObject({ targetWeightKg: null });
  });
});
