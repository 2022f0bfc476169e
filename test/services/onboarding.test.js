import { findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { buildOnboardingAnswers, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { launchOnboardedServices, launchServices } from '@test/helpers/testServices';

describe('completeOnboarding', () => {
  it('stores the profile with voice cues on', async () => {
    const { services } = await launchOnboardedServices({ units: 'mi', body: { weightKg: 93.5 } });

    const profile = await services.profile.getProfile();

    expect(profile).toMatchObject({ units: 'mi', weightKg: 93.5, voiceCues: true, runDays: null });
  });

  it('starts the goal on the current local date', async () => {
    const { platform } = await launchOnboardedServices({
      now: '2027-03-17T23:30',
      goal: WEIGHT_GOAL,
    });

    const goals = platform.database.queryRows('SELECT kind, status, startDate FROM Goal');

    expect(goals).toEqual([{ kind: 'weight', status: 'active', startDate: '2027-03-17' }]);
  });

  it('ignores a second call', async () => {
    const { services } = await launchOnboardedServices();

    await services.profile.completeOnboarding(buildOnboardingAnswers({ goal: WEIGHT_GOAL }));

    expect(await services.goal.getGoal()).toMatchObject({ kind: 'race' });
  });

  it('leaves the database unchanged when any statement fails', async () => {
    const { platform, services } = await launchServices();
    await services.profile.getProfile();

    const nonAtomicStatements = await findNonAtomicStatements(platform, () =>
      services.profile.completeOnboarding(buildOnboardingAnswers()),
    );

    expect(nonAtomicStatements).toEqual([]);
  });
});
