export const PROFILE_TABLES_SQL = `
  CREATE TABLE Profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    units TEXT NOT NULL CHECK (units IN ('km', 'mi')),
    weightKg REAL NOT NULL CHECK (weightKg > 0),
    heightCm REAL NOT NULL CHECK (heightCm > 0),
    birthYear INTEGER NOT NULL,
    sex TEXT NOT NULL CHECK (sex IN ('f', 'm', 'x')),
    voiceCues INTEGER NOT NULL CHECK (voiceCues IN (0, 1)),
    -- Day indexes chosen in Settings; NULL lets the plan choose.
    runDaysJson TEXT CHECK (runDaysJson IS NULL OR json_valid(runDaysJson)),
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE FitnessBaseline (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    longestRunMin INTEGER NOT NULL CHECK (longestRunMin BETWEEN 0 AND 120),
    runsPerWeek INTEGER NOT NULL CHECK (runsPerWeek BETWEEN 0 AND 7),
    recent5kSec INTEGER CHECK (recent5kSec > 0),
    recordedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE Goal (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('weight', 'race')),
    targetLossKg REAL CHECK (targetLossKg > 0),
    -- The deadline of a weight goal, or the optional race date.
    targetDate TEXT,
    raceDistanceM INTEGER CHECK (raceDistanceM IN (21097, 42195)),
    targetTimeSec INTEGER CHECK (targetTimeSec > 0),
    status TEXT NOT NULL CHECK (status IN ('active', 'achieved', 'replaced')),
    startDate TEXT NOT NULL,
    startWeightKg REAL NOT NULL CHECK (startWeightKg > 0),
    CHECK (kind != 'weight' OR (targetLossKg IS NOT NULL AND targetDate IS NOT NULL)),
    CHECK (kind != 'race' OR (raceDistanceM IS NOT NULL AND targetTimeSec IS NOT NULL))
  ) STRICT;
  CREATE UNIQUE INDEX GoalSingleCurrent ON Goal ((status != 'replaced')) WHERE status != 'replaced';

  CREATE TABLE WeighIn (
    localDate TEXT PRIMARY KEY,
    weightKg REAL NOT NULL CHECK (weightKg > 0)
  ) STRICT, WITHOUT ROWID;
`;
