export const HISTORY_TABLES_SQL = `
  -- The fastest time over distanceM within a run.
  CREATE TABLE BestEffort (
    runId INTEGER NOT NULL REFERENCES Run (id) ON DELETE CASCADE,
    distanceM REAL NOT NULL CHECK (distanceM > 0),
    durationSec REAL NOT NULL CHECK (durationSec > 0),
    PRIMARY KEY (runId, distanceM)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX BestEffortByTime ON BestEffort (distanceM, durationSec);
`;
