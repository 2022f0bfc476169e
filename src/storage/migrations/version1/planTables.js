export const PLAN_TABLES_SQL = `
  CREATE TABLE PlanWeek (
    id INTEGER PRIMARY KEY,
    goalId INTEGER NOT NULL REFERENCES Goal (id),
    weekStart TEXT NOT NULL UNIQUE,
    plannedDistanceM INTEGER NOT NULL CHECK (plannedDistanceM >= 0),
    actualDistanceM INTEGER NOT NULL CHECK (actualDistanceM >= 0),
    state TEXT NOT NULL CHECK (state IN ('upcoming', 'current', 'closed'))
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
`;
