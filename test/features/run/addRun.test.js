import { screen } from '@testing-library/react-native';

import { dumpTables } from '@test/helpers/databaseInspection';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { enterText, openTab, pickDate, pressButton } from '@test/helpers/userActions';

async function openAddRun() {
  const app = await renderOnboardedApp({ now: '2027-03-15T07:00' });
  await openTab('Progress');
  await pressButton('Add a past run');
  return app;
}

/** Fills in 4 km in 30 minutes. */
async function openFilledAddRun() {
  const app = await openAddRun();
  await enterText('Duration, minutes', '30');
  await enterText('Distance', '4');
  return app;
}

function getErrorMessages() {
  return screen.queryAllByRole('alert').map((alert) => alert.props.children);
}

describe('Add Run', () => {
  it('shows the pace of the entered totals', async () => {
    await openFilledAddRun();

    expect(screen.getByText("That's 7:30 /km, or 8.0 km/h.")).toBeOnTheScreen();
  });

  it("opens the saved run's summary", async () => {
    await openFilledAddRun();
    await enterText('Incline', '5');

    await pressButton('Save run');

    expect(screen.getByRole('heading', { name: '4.00 km' })).toBeOnTheScreen();
    expect(screen.getByLabelText('kcal: 380')).toBeOnTheScreen();
  });

  it('shows no splits, because none were measured', async () => {
    await openFilledAddRun();

    await pressButton('Save run');

    expect(screen.queryByRole('heading', { name: 'Splits' })).toBeNull();
  });

  it('starts the run at the picked time on the picked date', async () => {
    await openFilledAddRun();
    await pickDate('Date', '2027-03-13T00:00');
    await pickDate('Start time', '2027-03-15T18:30');

    await pressButton('Save run');

    expect(screen.getByText('Sat 13 March · 18:30 · Added')).toBeOnTheScreen();
  });

  it('shows the year of a run from another year', async () => {
    await openFilledAddRun();
    await pickDate('Date', '2026-09-20T00:00');

    await pressButton('Save run');

    expect(screen.getByText('20 September 2026 · 06:00 · Added')).toBeOnTheScreen();
  });

  it('returns to the tab that it was opened from on Done', async () => {
    await openFilledAddRun();
    await pressButton('Save run');

    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Progress' })).toBeSelected();
  });

  it('asks before discarding what was typed', async () => {
    await openFilledAddRun();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('saves one run on a retry after a failed write', async () => {
    const { platform } = await openFilledAddRun();
    platform.database.setWriteFailure(true);
    await pressButton('Save run');
    platform.database.setWriteFailure(false);

    await pressButton('Save run');

    expect(dumpTables(platform).Run).toMatchObject([{ distanceM: 4000, durationSec: 1800 }]);
  });
});

describe('Add Run validation', () => {
  it('asks for the duration and the distance', async () => {
    await openAddRun();

    await pressButton('Save run');

    expect(getErrorMessages()).toEqual([
      'Enter a duration from 1:00 to 24:00:00',
      'Enter the distance you ran',
    ]);
  });

  it.each([
    ['Date', '2027-03-16T00:00', 'Pick today or an earlier day'],
    ['Start time', '2027-03-15T07:01', 'That time is still to come. Pick an earlier one'],
  ])('rejects a future %s', async (label, localDateTime, expectedMessage) => {
    await openFilledAddRun();
    await pickDate(label, localDateTime);

    await pressButton('Save run');

    expect(getErrorMessages()).toEqual([expectedMessage]);
  });

  it.each([
    ['Distance', '40', 'That works out at 80.0 km/h. The fastest allowed is 25 km/h'],
    ['Incline', '16', 'Enter an incline from -3 to 15%'],
  ])('rejects the %s %s', async (label, text, expectedMessage) => {
    await openFilledAddRun();
    await enterText(label, text);

    await pressButton('Save run');

    expect(getErrorMessages()).toEqual([expectedMessage]);
  });

  it('clears the speed error when the duration is corrected', async () => {
    await openFilledAddRun();
    await enterText('Distance', '40');
    await pressButton('Save run');

    await enterText('Duration, hours', '3');

    expect(getErrorMessages()).toEqual([]);
  });

  it('clears the time error when an earlier date is picked', async () => {
    await openFilledAddRun();
    await pickDate('Start time', '2027-03-15T18:00');
    await pressButton('Save run');

    await pickDate('Date', '2027-03-14T00:00');

    expect(getErrorMessages()).toEqual([]);
  });
});
