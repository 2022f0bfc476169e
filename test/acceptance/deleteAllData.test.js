import { screen } from '@testing-library/react-native';

import { populateAllTables } from '@test/helpers/backupFiles';
import { deleteAllData } from '@test/helpers/deleteAllData';
import { buildOnboardingAnswers } from '@test/helpers/onboardingAnswers';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab } from '@test/helpers/userActions';

describe('deleting all data', () => {
  it('returns to onboarding after two confirmations', async () => {
    const app = await renderOnboardedApp({ arrange: populateAllTables });

    await deleteAllData(app);

    expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
  });

  it('shows an empty history after the next onboarding', async () => {
    const app = await renderOnboardedApp({ arrange: populateAllTables });
    await deleteAllData(app);

    await app.act(() => app.services.profile.completeOnboarding(buildOnboardingAnswers()));
    await openTab('Progress');

    expect(screen.getByText('Your runs will appear here')).toBeOnTheScreen();
  });
});
