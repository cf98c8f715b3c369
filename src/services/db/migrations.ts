/** Entry n takes the database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('recorded', 'imported')),
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'importing', 'saved')),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    distanceM REAL NOT NULL,
    movingTimeS REAL NOT NULL,
    elapsedTimeS REAL NOT NULL,
    maxSpeedMs REAL NOT NULL,
    avgSpeedMs REAL NOT NULL,
    elevGainM REAL NOT NULL,
    elevLossM REAL NOT NULL,
    caloriesKcal REAL NOT NULL,
    pointCount INTEGER NOT NULL,
    outline TEXT NOT NULL,
    contentHash TEXT
  );
  CREATE INDEX tracks_by_start ON tracks (state, startedAt, id);
  CREATE UNIQUE INDEX tracks_by_content ON tracks (contentHash) WHERE contentHash IS NOT NULL;
  CREATE UNIQUE INDEX one_open_ride ON tracks (source) WHERE state IN ('recording', 'paused');

  CREATE TABLE track_points (
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    speedMs REAL,
    accuracyM REAL,
    time TEXT,
    PRIMARY KEY (trackId, seq)
  ) WITHOUT ROWID;

  CREATE TABLE track_waypoints (
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    PRIMARY KEY (trackId, seq)
  ) WITHOUT ROWID;

  CREATE TABLE ride_checkpoints (
    trackId TEXT PRIMARY KEY NOT NULL REFERENCES tracks ON DELETE CASCADE,
    checkpoint TEXT NOT NULL
  );

  CREATE TABLE pois (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    origin TEXT NOT NULL CHECK (origin IN ('longpress', 'search', 'here', 'manual')),
    isTarget INTEGER NOT NULL CHECK (isTarget IN (0, 1)),
    createdAt TEXT NOT NULL
  );
  CREATE UNIQUE INDEX one_target ON pois (isTarget) WHERE isTarget = 1;

  -- No foreign key: an imported record keeps the id of a track that this phone never had.
  CREATE TABLE calorie_records (
    id TEXT NOT NULL DEFAULT (lower(hex(randomblob(8)))),
    trackId TEXT NOT NULL,
    hourStart TEXT NOT NULL,
    kcal REAL NOT NULL,
    PRIMARY KEY (hourStart, trackId)
  ) WITHOUT ROWID;
  CREATE INDEX calories_by_track ON calorie_records (trackId);

  CREATE TABLE recent_picks (
    id TEXT PRIMARY KEY NOT NULL,
    place TEXT NOT NULL CHECK (json_valid(place))
  );

  -- Holds only what the rider has changed, so a new setting needs no migration.
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    chosen TEXT NOT NULL CHECK (json_valid(chosen))
  );
  INSERT INTO settings VALUES (1, '{}');
  `,
];
