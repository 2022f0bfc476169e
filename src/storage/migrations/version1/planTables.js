export const PLAN_TABLES_SQL = `
  CREATE TABLE PlanWeek (
    id INTEGER PRIMARY KEY,
    goalId INTEGER NOT NULL REFERENCES Goal (id),
    weekStart TEXT NOT NULL UNIQUE,
    plannedDistanceM INTEGER NOT NULL CHECK (plannedDistanceM >= 0),
    actualDistanceM INTEGER NOT NULL CHECK (actualDistanceM >= 0),
    state TEXT NOT NULL CHECK (state IN ('upcoming', 'current', 'closed')),
    phase TEXT NOT NULL CHECK (phase IN ('build', 'taper', 'race', 'recovery')),
    -- The rule that gave the week its distance, and the distance that the rule started from.
    volumeReason TEXT NOT NULL,
    basisDistanceM INTEGER NOT NULL CHECK (basisDistanceM >= 0),
    -- The day on which the plan started or restarted; NULL in a week built from the previous one.
    -- The workouts before it are omitted, but fullDistanceM includes them.
    startDay INTEGER CHECK (startDay BETWEEN 0 AND 6),
    fullDistanceM INTEGER NOT NULL CHECK (fullDistanceM > 0),
    -- The runner's ability and chosen days when the week was built.
    continuousRunMin REAL NOT NULL CHECK (continuousRunMin >= 1),
    referenceSpeedKmh REAL NOT NULL CHECK (referenceSpeedKmh > 0),
    runDaysJson TEXT CHECK (runDaysJson IS NULL OR json_valid(runDaysJson))
  ) STRICT;

  CREATE TABLE PlannedWorkout (
    id INTEGER PRIMARY KEY,
    weekId INTEGER NOT NULL REFERENCES PlanWeek (id) ON DELETE CASCADE,
    day INTEGER NOT NULL CHECK (day BETWEEN 0 AND 6),
    type TEXT NOT NULL CHECK (type IN ('easy', 'tempo', 'interval', 'long', 'walkrun', 'test5k')),
    targetDistanceM INTEGER CHECK (targetDistanceM > 0),
    targetDurationSec INTEGER CHECK (targetDurationSec > 0),
    speedKmh REAL NOT NULL CHECK (speedKmh BETWEEN 1 AND 25),
    inclinePct REAL NOT NULL CHECK (inclinePct BETWEEN -3 AND 15),
    segmentsJson TEXT NOT NULL CHECK (json_valid(segmentsJson)),
    state TEXT NOT NULL CHECK (state IN ('planned', 'done', 'missed')),
    runId INTEGER REFERENCES Run (id) ON DELETE SET NULL
  ) STRICT;
  CREATE INDEX PlannedWorkoutByWeek ON PlannedWorkout (weekId, day);
  CREATE INDEX PlannedWorkoutByRun ON PlannedWorkout (runId);

  -- A step speed that the runner chose to keep, with the reference speed at that time.
  CREATE TABLE KeptSpeed (
    speedName TEXT PRIMARY KEY,
    speedKmh REAL NOT NULL CHECK (speedKmh BETWEEN 1 AND 25),
    referenceSpeedKmh REAL NOT NULL CHECK (referenceSpeedKmh > 0)
  ) STRICT, WITHOUT ROWID;
`;
