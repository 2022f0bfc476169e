import { screen } from '@testing-library/react-native';

import { dumpTables } from '@test/helpers/databaseInspection';
import { recordTreadmillRun } from '@test/helpers/recordRun';
import { renderRunSummary } from '@test/helpers/renderRunSummary';
import { enterText, pressButton } from '@test/helpers/userActions';

/** Opens a sheet on the summary of a 5 km, 30-minute treadmill run. */
async function openSheet(buttonName, launchOptions) {
  const arrange = (app) => recordTreadmillRun(app, { durationSec: 1800, speedKmh: 10 });
  const app = await renderRunSummary({ arrange, ...launchOptions });
  await pressButton(buttonName);
  return app;
}

async function saveDistance(text) {
  await enterText('Distance', text);
  await pressButton('Save');
}

describe('editing the distance', () => {
  it('updates the summary from a distance with a decimal comma', async () => {
    await openSheet('Edit distance');

    await saveDistance(' 4,5 ');

    expect(screen.getByRole('heading', { name: '4.50 km' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Kilometre 1: 6:40 /km')).toBeOnTheScreen();
  });

  it('still shows the recorded distance', async () => {
    await openSheet('Edit distance');

    await saveDistance('4.5');

    expect(screen.getByText('You corrected the distance from 5.00 km.')).toBeOnTheScreen();
  });

  it('stores a distance entered in miles as metres', async () => {
    const { platform } = await openSheet('Edit distance', { units: 'mi' });

    await saveDistance('3');

    expect(dumpTables(platform).Run[0].distanceM).toBeCloseTo(4828.032);
  });

  it('leaves the stored distance unchanged when the field is untouched', async () => {
    const { platform } = await openSheet('Edit distance', { units: 'mi' });

    await pressButton('Save');

    expect(dumpTables(platform).Run[0].distanceM).toBe(5000);
  });

  it.each([
    ['', 'km', 'Enter the distance you ran'],
    ['0', 'km', 'A run needs at least 50 metres'],
    ['0.2', 'km', 'That works out at 0.4 km/h. The slowest allowed is 1 km/h'],
    ['31', 'mi', 'That works out at 62.0 mph. The fastest allowed is 15.5 mph'],
  ])('rejects "%s" %s with "%s"', async (text, units, expectedMessage) => {
    await openSheet('Edit distance', { units });

    await saveDistance(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the typed text when the write fails', async () => {
    const { platform } = await openSheet('Edit distance');
    platform.database.setWriteFailure(true);

    await saveDistance('4.5');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('4.5');
  });
});

describe('shortening', () => {
  it('previews the remaining totals', async () => {
    await openSheet('Shorten');

    await enterText('Duration, minutes', '12');

    expect(screen.getByText('That makes it 2.00 km and 155 kcal.')).toBeOnTheScreen();
  });

  it('updates the summary', async () => {
    await openSheet('Shorten');
    await enterText('Duration, minutes', '12');

    await pressButton('Shorten run');

    expect(screen.getByRole('heading', { name: '2.00 km' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 12:00')).toBeOnTheScreen();
  });

  it("rejects a duration longer than the run's", async () => {
    await openSheet('Shorten');
    await enterText('Duration, minutes', '31');

    await pressButton('Shorten run');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a duration from 1:00 to 30:00');
  });
});

describe('deleting', () => {
  it('returns to a history without the run', async () => {
    await openSheet('Delete run');

    await pressButton('Delete');

    expect(screen.getByText('Your runs will appear here')).toBeOnTheScreen();
  });

  it('keeps the run on Cancel', async () => {
    await openSheet('Delete run');

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: '5.00 km' })).toBeOnTheScreen();
  });
});
