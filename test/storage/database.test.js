import { setImmediate } from 'node:timers/promises';

import { createDatabase } from '@/storage/database';
import { createTestPlatform } from '@test/helpers/testServices';

const INSERT_ORPHAN_STEP_SQL =
  'INSERT INTO RunStep (runId, stepIndex, startSec, endSec) VALUES (99, 0, 0, 60)';

let fakeDatabase;
let openConnection;
let database;

beforeEach(async () => {
  ({ database: fakeDatabase } = await createTestPlatform());
  openConnection = jest.fn(fakeDatabase.openConnection);
  database = createDatabase(openConnection);
});

function insertWeighIn(connection, localDate = '2027-03-15') {
  return connection.runAsync('INSERT INTO WeighIn (localDate, weightKg) VALUES (?, 70)', [
    localDate,
  ]);
}

async function insertWeighInAndThrow(transaction) {
  await insertWeighIn(transaction);
  await setImmediate();
  throw new Error('work failed');
}

async function selectDates(connection) {
  const rows = await connection.getAllAsync('SELECT localDate FROM WeighIn');
  return rows.map(({ localDate }) => localDate);
}

function insertOrphanStep(transaction) {
  return transaction.runAsync(INSERT_ORPHAN_STEP_SQL);
}

describe('opening', () => {
  it('opens one connection for concurrent first calls', async () => {
    await Promise.all([database.read(selectDates), database.write(insertWeighIn)]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  it('retries a failed open', async () => {
    openConnection.mockRejectedValueOnce(new Error('unable to open database file'));
    await Promise.allSettled([database.read(selectDates)]);

    expect(await database.read(selectDates)).toEqual([]);
  });

  it('retries a failed migration on the same connection', async () => {
    fakeDatabase.setWriteFailure(true);
    await Promise.allSettled([database.read(selectDates)]);
    fakeDatabase.setWriteFailure(false);

    await database.read(selectDates);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });
});

describe('queue', () => {
  it('runs a read after the write that was queued before it', async () => {
    database.write(insertWeighIn);

    expect(await database.read(selectDates)).toEqual(['2027-03-15']);
  });

  it('hides uncommitted rows from an overlapping read', async () => {
    const [, read] = await Promise.allSettled([
      database.write(insertWeighInAndThrow),
      database.read(selectDates),
    ]);

    expect(read.value).toEqual([]);
  });

  it('commits a write that overlaps a failing one', async () => {
    await Promise.allSettled([
      database.write(insertWeighInAndThrow),
      database.write((transaction) => insertWeighIn(transaction, '2027-03-16')),
    ]);

    expect(await database.read(selectDates)).toEqual(['2027-03-16']);
  });
});

describe.each(['write', 'writeWithoutForeignKeys'])('%s', (functionName) => {
  it('resolves to the result of work', async () => {
    expect(await database[functionName](insertWeighIn)).toMatchObject({ changes: 1 });
  });

  it('rolls back when work throws', async () => {
    await Promise.allSettled([database[functionName](insertWeighInAndThrow)]);

    expect(await database.read(selectDates)).toEqual([]);
  });

  it('rolls back when COMMIT fails', async () => {
    await database.read(selectDates);
    fakeDatabase.setFailurePattern(/^COMMIT/);

    await Promise.allSettled([database[functionName](insertWeighIn)]);

    expect(await database.read(selectDates)).toEqual([]);
  });

  it('rejects with the original error when ROLLBACK also fails', async () => {
    fakeDatabase.setFailurePattern(/^ROLLBACK/);

    await expect(database[functionName](insertWeighInAndThrow)).rejects.toThrow('work failed');
  });
});

describe('foreign keys', () => {
  it('enforces them in write', async () => {
    await expect(database.write(insertOrphanStep)).rejects.toThrow('FOREIGN KEY');
  });

  it('ignores them in writeWithoutForeignKeys', async () => {
    expect(await database.writeWithoutForeignKeys(insertOrphanStep)).toMatchObject({ changes: 1 });
  });

  it.each([
    ['committed', insertWeighIn],
    ['rolled back', insertWeighInAndThrow],
  ])('enforces them again after writeWithoutForeignKeys has %s', async (_description, work) => {
    await Promise.allSettled([database.writeWithoutForeignKeys(work)]);

    await expect(database.write(insertOrphanStep)).rejects.toThrow('FOREIGN KEY');
  });
});
