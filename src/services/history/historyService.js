import { selectRunsBefore } from '@/storage/runRepository';

import { addPastRun, deleteRun, editRunDistance, shortenRun } from './changeRuns';
import { loadPersonalRecords } from './loadPersonalRecords';
import { loadRunSummary } from './loadRunSummary';

const DEFAULT_PAGE_SIZE = 30;

/** `cursor` is null for the newest runs, and otherwise the previous page's nextCursor. */
async function loadRunPage(connection, cursor, pageSize) {
  // The extra row tells whether another page follows.
  const rows = await selectRunsBefore(connection, cursor, pageSize + 1);
  const runs = rows.slice(0, pageSize);
  if (rows.length <= pageSize) return { runs, nextCursor: null };
  const { localDate, startedAt, id } = runs.at(-1);
  return { runs, nextCursor: { localDate, startedAt, id } };
}

export function createHistoryService({ platform, database, commitChange, getToday }) {
  return {
    getRunPage: (cursor, pageSize = DEFAULT_PAGE_SIZE) =>
      database.read((connection) => loadRunPage(connection, cursor, pageSize)),
    getRunSummary: (runId) => database.read((connection) => loadRunSummary(connection, runId)),
    getPersonalRecords: () => database.read(loadPersonalRecords),
    addPastRun: (entry) =>
      commitChange((transaction) =>
        addPastRun(transaction, { entry, nowMs: platform.clock.getTimeMs() }),
      ),
    editRunDistance: ({ runId, distanceM }) =>
      commitChange((transaction) =>
        editRunDistance(transaction, { runId, distanceM, today: getToday() }),
      ),
    shortenRun: ({ runId, durationSec }) =>
      commitChange((transaction) =>
        shortenRun(transaction, { runId, durationSec, today: getToday() }),
      ),
    deleteRun: (runId) =>
      commitChange((transaction) => deleteRun(transaction, { runId, today: getToday() })),
  };
}
