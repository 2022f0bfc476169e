import { findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { launchOnboardedServices } from '@test/helpers/testServices';

const MS_PER_DAY = 24 * 3600 * 1000;

async function launchOnDayAfterOnboarding() {
  const app = await launchOnboardedServices();
  await app.platform.clock.advance(MS_PER_DAY);
  return app;
}

describe('updateBody', () => {
  it("records weightKg as today's weigh-in", async () => {
    const { platform, services } = await launchOnDayAfterOnboarding();

    await services.profile.updateBody({ weightKg: 69 });

    expect(platform.database.queryRows('SELECT * FROM WeighIn')).toEqual([
      { localDate: '2027-03-15', weightKg: 70 },
      { localDate: '2027-03-16', weightKg: 69 },
    ]);
  });

  it('records no weigh-in without weightKg', async () => {
    const { platform, services } = await launchOnDayAfterOnboarding();

    await services.profile.updateBody({ heightCm: 176 });

    const weighIns = platform.database.queryRows('SELECT localDate FROM WeighIn');
    expect(weighIns).toEqual([{ localDate: '2027-03-15' }]);
  });

  it('leaves the database unchanged when any statement fails', async () => {
    const { platform, services } = await launchOnboardedServices();

    const nonAtomicStatements = await findNonAtomicStatements(platform, () =>
      services.profile.updateBody({ weightKg: 69, heightCm: 176 }),
    );

    expect(nonAtomicStatements).toEqual([]);
  });
});

describe('updateFitness', () => {
  it('leaves the database unchanged when any statement of a restart fails', async () => {
    const { platform, services } = await launchOnboardedServices();
    const fitness = { longestRunMin: 5, runsPerWeek: 0, recent5kSec: null };

    const nonAtomicStatements = await findNonAtomicStatements(platform, () =>
      services.profile.updateFitness({ fitness, restartsVolume: true }),
    );

    expect(nonAtomicStatements).toEqual([]);
  });
});

describe('updatePreferences', () => {
  it('leaves the preferences that it is not given unchanged', async () => {
    const { services } = await launchOnboardedServices();
    await services.profile.updatePreferences({ runDays: [1, 5], voiceCues: false });

    await services.profile.updatePreferences({ units: 'mi' });

    const profile = await services.profile.getProfile();
    expect(profile).toMatchObject({ units: 'mi', runDays: [1, 5], voiceCues: false });
  });
});
