import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { INTERVAL_WEEK_FITNESS, recordIntervals } from '@test/helpers/recordIntervals';
import { recordOutdoorRun, recordTreadmillRun, startTreadmillRun } from '@test/helpers/recordRun';
import { renderNewRunSummary, renderRunSummary } from '@test/helpers/renderRunSummary';
import { pressButton } from '@test/helpers/userActions';

function renderTreadmillSummary(durationSec, launchOptions) {
  const arrange = (app) => recordTreadmillRun(app, { durationSec, speedKmh: 10 });
  return renderRunSummary({ fitness: INTERVAL_WEEK_FITNESS, arrange, ...launchOptions });
}

function renderOutdoorSummary() {
  return renderRunSummary({ arrange: (app) => recordOutdoorRun(app, { durationSec: 90 }) });
}

function renderIntervalSummary() {
  const arrange = (app) => recordIntervals(app, { durationSec: 150, fastKmh: 12 });
  return renderRunSummary({ fitness: INTERVAL_WEEK_FITNESS, arrange });
}

describe('Run Summary', () => {
  it('shows the totals', async () => {
    await renderTreadmillSummary(1800);

    expect(screen.getByRole('heading', { name: '5.00 km' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 30:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg pace: 6:00 /km')).toBeOnTheScreen();
    expect(screen.getByLabelText('kcal: 387')).toBeOnTheScreen();
  });

  it("shows whole and partial splits in the profile's units", async () => {
    await renderTreadmillSummary(1800, { units: 'mi' });

    expect(screen.getByLabelText('Mile 3: 9:39 /mi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last 0.10 mi: 9:39 /mi')).toBeOnTheScreen();
  });

  it('collapses the splits of a five-hour run to ten', async () => {
    await renderTreadmillSummary(18_000);

    expect(screen.getAllByLabelText(/^Kilometre/)).toHaveLength(10);
  });

  it('expands to all splits', async () => {
    await renderTreadmillSummary(18_000);

    await pressButton('Splits: Show all 50');

    expect(screen.getAllByLabelText(/^Kilometre/)).toHaveLength(50);
  });

  it('lists the segments of a treadmill run', async () => {
    await renderIntervalSummary();

    expect(screen.getByLabelText('2:00 at 12.0 km/h and 1% incline: 0.40 km')).toBeOnTheScreen();
  });

  it('shows the route of an outdoor run', async () => {
    await renderOutdoorSummary();

    expect(screen.getByRole('img', { name: /^Route map/ })).toBeOnTheScreen();
  });

  it('offers no correction for an outdoor run', async () => {
    await renderOutdoorSummary();

    expect(screen.queryByRole('button', { name: /Edit distance|Shorten/ })).toBeNull();
  });

  it('says when its run was deleted elsewhere', async () => {
    const app = await renderTreadmillSummary(1800);

    await app.act(() => app.services.history.deleteRun(1));

    expect(screen.getByRole('heading', { name: 'This run was deleted' })).toBeOnTheScreen();
  });
});

describe('Run Summary, matched workout', () => {
  it.each([
    [1800, 'Easy run done', '100% of 5.0 km'],
    [1259, 'Easy run partly done', '69% of 5.0 km'],
  ])('describes a run of %d s as "%s, %s"', async (durationSec, name, expectedShare) => {
    await renderTreadmillSummary(durationSec);

    expect(screen.getByRole('button', { name })).toHaveTextContent(expectedShare, { exact: false });
  });

  it('opens Workout Detail', async () => {
    await renderTreadmillSummary(1800);

    await pressButton(/^Easy run done/);

    expect(screen.getByRole('heading', { name: 'Easy run' })).toBeOnTheScreen();
  });
});

describe('Run Summary of a guided run', () => {
  it.each([
    'Fast 1: planned 400 m at 9.8 km/h, ran 400 m at 12.0 km/h',
    'Fast 2: planned 400 m at 9.8 km/h, not run',
  ])('lists the step "%s"', async (label) => {
    await renderIntervalSummary();

    await pressButton('Steps: Show all 13');

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('keeps a changed speed for future workouts', async () => {
    const { services } = await renderIntervalSummary();

    await pressButton('Keep this speed');

    expect(await services.plan.getTrainingSpeeds()).toMatchObject({ fastKmh: 12 });
  });
});

describe('Run Summary after Finish', () => {
  it('marks a new record', async () => {
    async function arrange(app) {
      await addPastRun(app, { startedAt: '2027-03-14T09:00', distanceM: 5000, durationSec: 1800 });
      await startTreadmillRun(app, { speedKmh: 12 });
    }

    await renderNewRunSummary({ arrange, durationSec: 600 });

    expect(screen.getByRole('heading', { name: 'New record' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Fastest 1 km: 5:00')).toBeOnTheScreen();
  });

  it('opens Home on Done', async () => {
    await renderNewRunSummary({ arrange: startTreadmillRun, durationSec: 600 });

    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
