import { createDatabase } from '@/storage/database';
import { dumpTables } from '@test/helpers/databaseInspection';
import { createTestPlatform } from '@test/helpers/testServices';

const CORRUPT_FILE_BYTES = new Uint8Array(4096).fill(7);

function openDatabase(platform) {
  return createDatabase(platform.database.openConnection).read(() => null);
}

async function recordOpeningStatements(platform) {
  const statements = [];
  platform.database.setStatementListener((sql) => statements.push(sql));
  await Promise.allSettled([openDatabase(platform)]);
  return statements;
}

describe('migrations', () => {
  it.each([
    ['user_version', 1],
    ['application_id', 0x5452444c],
  ])('sets %s of a new file to %d', async (pragmaName, expectedValue) => {
    const platform = await createTestPlatform();

    await openDatabase(platform);

    expect(platform.database.queryRows(`PRAGMA ${pragmaName}`)).toEqual([
      { [pragmaName]: expectedValue },
    ]);
  });

  it('starts no transaction on a file that is up to date', async () => {
    const platform = await createTestPlatform();
    await openDatabase(platform);

    expect(await recordOpeningStatements(platform)).not.toContain('BEGIN IMMEDIATE');
  });

  it('rolls back a migration that fails part-way', async () => {
    const platform = await createTestPlatform();
    platform.database.queryRows('CREATE TABLE TrackPoint (id)');

    await Promise.allSettled([openDatabase(platform)]);

    expect(dumpTables(platform)).toEqual({ TrackPoint: [] });
  });
});

describe('a file with a newer user_version', () => {
  let platform;

  beforeEach(async () => {
    platform = await createTestPlatform();
    platform.database.queryRows('PRAGMA user_version = 999');
  });

  it('is rejected', async () => {
    await expect(openDatabase(platform)).rejects.toMatchObject({ name: 'NewerSchemaError' });
  });

  it('is only read', async () => {
    expect(await recordOpeningStatements(platform)).toEqual(['PRAGMA user_version']);
  });
});

describe('a corrupt file', () => {
  it('is rejected', async () => {
    const platform = await createTestPlatform({ databaseBytes: CORRUPT_FILE_BYTES });

    await expect(openDatabase(platform)).rejects.toThrow('file is not a database');
  });

  it('is only read', async () => {
    const platform = await createTestPlatform({ databaseBytes: CORRUPT_FILE_BYTES });

    expect(await recordOpeningStatements(platform)).toEqual(['PRAGMA user_version']);
  });
});
