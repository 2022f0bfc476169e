import { addPastRun } from '@test/helpers/addPastRun';
import { recordOutdoorRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

async function getRecord({ services }, name) {
  const records = await services.history.getPersonalRecords();
  return records.find((record) => record.name === name);
}

describe('getPersonalRecords', () => {
  it('is empty without a run', async () => {
    const { services } = await launchOnboardedServices();

    expect(await services.history.getPersonalRecords()).toEqual([]);
  });

  it.each([
    ['km', ['kilometre', 'fiveK', 'tenK', 'longest']],
    ['mi', ['mile', 'fiveK', 'tenK', 'longest']],
  ])('lists the distances that a 12 km run covers in %s', async (units, expectedNames) => {
    const app = await launchOnboardedServices({ units });
    await addPastRun(app, { distanceM: 12_000, durationSec: 3600 });

    const records = await app.services.history.getPersonalRecords();

    expect(records.map((record) => record.name)).toEqual(expectedNames);
  });

  it('takes the fastest 5K from within a longer run', async () => {
    const app = await launchOnboardedServices();
    await addPastRun(app, { distanceM: 5000, durationSec: 1800 });

    const runId = await addPastRun(app, { distanceM: 12_000, durationSec: 3600 });

    expect(await getRecord(app, 'fiveK')).toEqual({
      name: 'fiveK',
      runId,
      localDate: '2027-03-15',
      distanceM: 5000,
      durationSec: 1500,
    });
  });

  it('includes outdoor runs', async () => {
    const app = await launchOnboardedServices();

    await recordOutdoorRun(app, { durationSec: 330, speedKmh: 12 });

    expect(await getRecord(app, 'kilometre')).toMatchObject({ durationSec: 300 });
  });

  it.each(['fiveK', 'longest'])('gives a tied %s record to the earlier run', async (name) => {
    const app = await launchOnboardedServices();
    await addPastRun(app, { startedAt: '2027-03-12T09:00' });

    await addPastRun(app, { startedAt: '2027-03-10T09:00' });

    expect(await getRecord(app, name)).toMatchObject({ localDate: '2027-03-10' });
  });

  it('restores the previous record when its holder is deleted', async () => {
    const app = await launchOnboardedServices();
    await addPastRun(app, { durationSec: 1800 });
    const runId = await addPastRun(app, { durationSec: 1500 });

    await app.services.history.deleteRun(runId);

    expect(await getRecord(app, 'fiveK')).toMatchObject({ durationSec: 1800 });
  });

  it('follows a corrected distance', async () => {
    const app = await launchOnboardedServices();
    const runId = await addPastRun(app, { distanceM: 5000, durationSec: 1800 });

    await app.services.history.editRunDistance({ runId, distanceM: 6000 });

    expect(await getRecord(app, 'fiveK')).toMatchObject({ durationSec: 1500 });
  });

  it('drops a distance that a shortened run no longer covers', async () => {
    const app = await launchOnboardedServices();
    const runId = await addPastRun(app, { distanceM: 5000, durationSec: 1800 });

    await app.services.history.shortenRun({ runId, durationSec: 900 });

    expect(await getRecord(app, 'fiveK')).toBeUndefined();
  });
});
