/** The statements that raise `PRAGMA user_version` by one. */
export type Migration = readonly string[];

const CREATE_TABLES: Migration = [
  `CREATE TABLE watches (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    maker TEXT CHECK (length(maker) <= 60),
    model TEXT CHECK (length(model) <= 60),
    movement TEXT CHECK (length(movement) <= 60),
    notes TEXT CHECK (length(notes) <= 500),
    toleranceMinSecPerDay REAL,
    toleranceMaxSecPerDay REAL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    CHECK ((toleranceMinSecPerDay IS NULL) = (toleranceMaxSecPerDay IS NULL)),
    CHECK (toleranceMinSecPerDay < toleranceMaxSecPerDay)
  ) STRICT`,
  `CREATE TABLE runs (
    id TEXT PRIMARY KEY,
    watchId TEXT NOT NULL REFERENCES watches (id) ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    label TEXT CHECK (length(label) <= 60),
    watchUtcOffsetMinutes INTEGER NOT NULL CHECK (abs(watchUtcOffsetMinutes) < 1440),
    deviceUtcOffsetMinutes INTEGER NOT NULL CHECK (abs(deviceUtcOffsetMinutes) < 1440),
    UNIQUE (watchId, id)
  ) STRICT`,
  'CREATE UNIQUE INDEX one_open_run_per_watch ON runs (watchId) WHERE endedAt IS NULL',
  `CREATE TABLE measurements (
    id TEXT PRIMARY KEY,
    runId TEXT NOT NULL,
    watchId TEXT NOT NULL,
    referenceAt INTEGER NOT NULL,
    watchTime INTEGER NOT NULL,
    offsetSec REAL NOT NULL CHECK (abs(offsetSec) <= 3600),
    position TEXT NOT NULL CHECK (position IN (
      'dialUp', 'dialDown', 'crownUp', 'crownDown', 'crownLeft', 'crownRight', 'onWrist', 'other'
    )),
    note TEXT CHECK (length(note) <= 500),
    syncState TEXT NOT NULL CHECK (syncState IN ('synced', 'unsynced')),
    syncUncertaintySec REAL CHECK (syncUncertaintySec >= 0),
    createdAt TEXT NOT NULL,
    FOREIGN KEY (watchId, runId) REFERENCES runs (watchId, id) ON DELETE CASCADE
  ) STRICT`,
  // Has every column that the reads order by, so that they need no sort.
  'CREATE INDEX measurements_by_run ON measurements (runId, referenceAt, id)',
  `CREATE TABLE clock_sync (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    offsetMs REAL NOT NULL,
    roundTripMs REAL NOT NULL CHECK (roundTripMs >= 0),
    syncedAt REAL NOT NULL,
    source TEXT NOT NULL,
    elapsedSinceBootMs REAL NOT NULL,
    bootId TEXT
  ) STRICT`,
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
    use24h INTEGER NOT NULL CHECK (use24h IN (0, 1)),
    goodThreshold INTEGER NOT NULL CHECK (goodThreshold BETWEEN 1 AND fairThreshold),
    fairThreshold INTEGER NOT NULL CHECK (fairThreshold <= 120),
    serviceThreshold INTEGER NOT NULL CHECK (serviceThreshold BETWEEN 5 AND 120),
    autoSync INTEGER NOT NULL CHECK (autoSync IN (0, 1)),
    lastPosition TEXT NOT NULL CHECK (lastPosition IN (
      'dialUp', 'dialDown', 'crownUp', 'crownDown', 'crownLeft', 'crownRight', 'onWrist', 'other'
    )),
    isMinutePulseEnabled INTEGER NOT NULL CHECK (isMinutePulseEnabled IN (0, 1)),
    isReminderEnabled INTEGER NOT NULL CHECK (isReminderEnabled IN (0, 1)),
    reminderMinuteOfDay INTEGER NOT NULL CHECK (reminderMinuteOfDay BETWEEN 0 AND 1439)
  ) STRICT`,
];

/** The migration at index N upgrades version N. Append to this list; never edit a released entry. */
export const MIGRATIONS: readonly Migration[] = [CREATE_TABLES];
