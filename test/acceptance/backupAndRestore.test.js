import { populateAllTables } from '@test/helpers/backupFiles';
import { dumpTables } from '@test/helpers/databaseInspection';
import { deleteAllData } from '@test/helpers/deleteAllData';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab, pressButton } from '@test/helpers/userActions';

describe('backup, delete-all and restore', () => {
  let app;

  beforeEach(async () => {
    app = await renderOnboardedApp({ arrange: populateAllTables });
  });

  it('starts with rows in every table, so that the comparison covers them all', () => {
    const tables = dumpTables(app.platform);

    expect(Object.keys(tables).filter((tableName) => tables[tableName].length === 0)).toEqual([]);
  });

  it('leaves every table identical', async () => {
    const { files } = app.platform;
    const expectedTables = dumpTables(app.platform);

    await openTab('Settings');
    await pressButton('Back up to a file');
    await pressButton('Save or send the file');
    await deleteAllData(app);
    files.setPickedFile(files.sharedFiles[0]);
    await pressButton('Restore from a backup');
    await pressButton('Restore');

    expect(dumpTables(app.platform)).toEqual(expectedTables);
  });
});
