import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqlWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import { createStore } from 'zustand';

import { createFakePlatform, startProcess } from '@test/fakes/fakePlatform';

import { version } from '../package.json';
import { generateScenario } from './scenarios/scenarios';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { createBrowserFiles } from './standIns/browserFiles';
import { loadStoredPhone, persistPhone } from './standIns/browserStorage';
import { createGpsSimulator } from './standIns/gpsSimulator';
import { followRealTime } from './standIns/realTime';

const BACKUP_STATEMENT_PATTERN = /^(VACUUM INTO|INSERT INTO main\.)/;

async function getInitialPhone({ sqlJs, scenarioName, localDateTime }) {
  const storedPhone = scenarioName ? null : await loadStoredPhone();
  const timeMs = localDateTime
    ? new Date(localDateTime).getTime()
    : Date.now() + (storedPhone?.clockOffsetMs ?? 0);
  if (Number.isNaN(timeMs)) {
    throw new RangeError(`now must have the form 2027-03-15T07:00, received ${localDateTime}`);
  }
  const databaseBytes = scenarioName
    ? await generateScenario(scenarioName, { sqlJs, timeMs })
    : storedPhone.databaseBytes;
  return { timeMs, databaseBytes };
}

/** Builds the tests' simulated phone, with the stand-ins that a person in a browser needs. */
export async function createPreview({ scenarioName, localDateTime }) {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmAsset).uri });
  const initialPhone = await getInitialPhone({ sqlJs, scenarioName, localDateTime });
  const platform = {
    ...createFakePlatform({ sqlJs, ...initialPhone }),
    appVersion: version,
    files: createBrowserFiles(sqlJs),
    logger: { logError: console.error },
    DatePicker: BrowserDatePicker,
  };
  const gpsSimulator = createGpsSimulator(platform);
  const scheduleSave = persistPhone(platform);
  if (scenarioName) scheduleSave();
  platform.database.setStatementListener(async (sql) => {
    if (sql === 'COMMIT') scheduleSave();
    // Unlike a phone's SQLite, sql.js shares the thread that draws the progress bar.
    if (BACKUP_STATEMENT_PATTERN.test(sql)) await new Promise((resolve) => setTimeout(resolve));
  });

  return {
    platform,
    gpsSimulator,
    runOutsideRealTime: followRealTime(gpsSimulator.advanceClock),
    processStore: createStore(() => ({ processId: 0, services: startProcess(platform) })),
  };
}
