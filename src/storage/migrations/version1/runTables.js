export const RUN_TABLES_SQL = `
  CREATE TABLE Run (
    id INTEGER PRIMARY KEY,
    mode TEXT NOT NULL CHECK (mode IN ('treadmill', 'outdoor')),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
    distanceM REAL NOT NULL CHECK (distanceM >= 0),
    kcal REAL NOT NULL CHECK (kcal >= 0),
    state TEXT NOT NULL CHECK (state IN ('active', 'paused', 'finished')),
    plannedWorkoutId INTEGER REFERENCES PlannedWorkout (id) ON DELETE SET NULL,
    -- The local date and the weight at the start, so that travel and weigh-ins never alter a run.
    localDate TEXT NOT NULL,
    weightKg REAL NOT NULL CHECK (weightKg > 0),
    -- The time of the recorder's last write.
    savedAt TEXT,
    -- The type of the workout that the run was started from; NULL for a free run, matched or not.
    workoutType TEXT,
    -- The planned steps of a guided run; NULL without guidance.
    stepsJson TEXT CHECK (stepsJson IS NULL OR json_valid(stepsJson)),
    -- The recorder's state at savedAt, from which an unfinished run is restored.
    checkpointJson TEXT CHECK (checkpointJson IS NULL OR json_valid(checkpointJson)),
    CHECK ((state = 'finished') = (endedAt IS NOT NULL))
  ) STRICT;
  CREATE INDEX RunByDate ON Run (state, localDate, startedAt);
  CREATE INDEX RunByWorkout ON Run (plannedWorkoutId);
  CREATE UNIQUE INDEX RunSingleUnfinished ON Run ((state != 'finished')) WHERE state != 'finished';

  -- Here and below, startSec, endSec and elapsedMs count active time and exclude pauses.
  CREATE TABLE RunSegment (
    id INTEGER PRIMARY KEY,
    runId INTEGER NOT NULL REFERENCES Run (id) ON DELETE CASCADE,
    startSec INTEGER NOT NULL CHECK (startSec >= 0),
    endSec INTEGER NOT NULL CHECK (endSec >= startSec),
    speedKmh REAL NOT NULL CHECK (speedKmh BETWEEN 1 AND 25),
    inclinePct REAL NOT NULL CHECK (inclinePct BETWEEN -3 AND 15),
    UNIQUE (runId, startSec)
  ) STRICT;

  -- When each step of Run.stepsJson was run. A step that was never reached has no row.
  CREATE TABLE RunStep (
    runId INTEGER NOT NULL REFERENCES Run (id) ON DELETE CASCADE,
    stepIndex INTEGER NOT NULL CHECK (stepIndex >= 0),
    startSec INTEGER NOT NULL CHECK (startSec >= 0),
    endSec INTEGER NOT NULL CHECK (endSec >= startSec),
    PRIMARY KEY (runId, stepIndex)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE TrackPoint (
    runId INTEGER NOT NULL REFERENCES Run (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    accuracyM REAL NOT NULL CHECK (accuracyM > 0),
    -- The run's totals at this point.
    elapsedMs INTEGER NOT NULL CHECK (elapsedMs >= 0),
    distanceM REAL NOT NULL CHECK (distanceM >= 0),
    -- Increases wherever the route line breaks, as at a pause.
    polylineIndex INTEGER NOT NULL CHECK (polylineIndex >= 0),
    PRIMARY KEY (runId, t)
  ) STRICT, WITHOUT ROWID;
`;
