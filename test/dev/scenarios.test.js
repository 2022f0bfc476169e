import initSqlJs from 'sql.js';

import { launchServices } from '@test/helpers/testServices';

import { generateScenario } from '../../dev/scenarios/scenarios';

const NOW = '2027-03-18T07:00';

async function launchScenario(scenarioName) {
  const options = { sqlJs: await initSqlJs(), timeMs: new Date(NOW).getTime() };
  return launchServices({ now: NOW, databaseBytes: await generateScenario(scenarioName, options) });
}

describe('generateScenario', () => {
  it.each([
    { scenarioName: 'race-goal', expectedWeekNumber: 8 },
    { scenarioName: 'weight-goal', expectedWeekNumber: 7 },
    { scenarioName: 'beginner', expectedWeekNumber: 1 },
  ])(
    'opens $scenarioName in week $expectedWeekNumber',
    async ({ scenarioName, expectedWeekNumber }) => {
      const { services } = await launchScenario(scenarioName);

      const week = await services.plan.getCurrentWeek();

      expect(week).toMatchObject({ weekStart: '2027-03-15', weekNumber: expectedWeekNumber });
    },
  );

  it('opens fresh-install without a profile', async () => {
    const { services } = await launchScenario('fresh-install');

    expect(await services.profile.getProfile()).toBeNull();
  });

  it('rejects an unknown scenarioName', async () => {
    await expect(launchScenario('typo')).rejects.toThrow('received typo');
  });
});
