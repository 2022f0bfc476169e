export const HISTORY_TABLES_SQL = `
  -- The fastest time over distanceM within a run.
  CREATE TABLE BestEffort (
    runId INTEGER NOT NULL REFERENCES Run (id) ON DELETE CASCADE,
    distanceM REAL NOT NULL CHECK (distanceM > 0),
    durationSec REAL NOT NULL CHECK (durationSec > 0),
    PRIMARY KEY (runId, distanceM)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX BestEffortByTime ON BestEffort (distanceM, durationSec);
  CREATE INDEX RunByDistance ON Run (state, ROUND(distanceM) DESC, startedAt);

  -- Derived from an outdoor run's track points when it finishes, so that its summary reads none.
  CREATE TABLE TrackSummary (
    runId INTEGER PRIMARY KEY REFERENCES Run (id) ON DELETE CASCADE,
    -- [lat, lon, polylineIndex] of each point to draw.
    routeJson TEXT NOT NULL CHECK (json_valid(routeJson)),
    timelineJson TEXT NOT NULL CHECK (json_valid(timelineJson))
  ) STRICT;
`;
