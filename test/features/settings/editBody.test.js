import { fireEvent, screen } from '@testing-library/react-native';

import { dumpTables } from '@test/helpers/databaseInspection';
import { renderSettingsEditor } from '@test/helpers/settingsActions';
import { enterText, flushUpdates, pressButton } from '@test/helpers/userActions';

describe('editing body data', () => {
  it('shows the saved values in Settings', async () => {
    await renderSettingsEditor('Body data', { units: 'mi' });
    await enterText('Weight', '150,5');
    await enterText('Height, inches', '10');

    await pressButton('Save');

    expect(screen.getByText('150.5 lb · 5 ft 10 in')).toBeOnTheScreen();
  });

  it('changes no table when the form is saved untouched in miles', async () => {
    const { platform } = await renderSettingsEditor('Body data', { units: 'mi' });
    const expectedTables = dumpTables(platform);

    await pressButton('Save');

    expect(dumpTables(platform)).toEqual(expectedTables);
  });

  it('leaves the weight and height unrounded when another field changes in miles', async () => {
    const { services } = await renderSettingsEditor('Body data', { units: 'mi' });
    await enterText('Year of birth', '1985');

    await pressButton('Save');

    const profile = await services.profile.getProfile();
    expect(profile).toMatchObject({ weightKg: 70, heightCm: 175, birthYear: 1985 });
  });

  it('saves no field while one is invalid', async () => {
    const { services } = await renderSettingsEditor('Body data');
    await enterText('Weight', '68');
    await enterText('Height', '1.75');

    await pressButton('Save');

    expect(await services.profile.getProfile()).toMatchObject({ weightKg: 70, heightCm: 175 });
  });

  it('keeps the typed text after a failed save', async () => {
    const { platform } = await renderSettingsEditor('Body data');
    await enterText('Weight', '68');
    platform.database.setWriteFailure(true);

    await pressButton('Save');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('68');
  });

  it('returns to Settings after a double tap on Save', async () => {
    await renderSettingsEditor('Body data');
    await enterText('Weight', '68');
    const button = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  it('asks before Back discards a change', async () => {
    await renderSettingsEditor('Body data');
    await enterText('Weight', '68');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
