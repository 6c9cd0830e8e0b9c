/**
 * MIGRATIONS[n] holds the statements that upgrade the schema from version n to n + 1.
 * A released migration never changes: append a new one.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE routes (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      sourceFormat TEXT NOT NULL,
      originalFileName TEXT NOT NULL,
      originalFilePath TEXT NOT NULL,
      originalSha256 TEXT NOT NULL,
      importedAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      activityHint TEXT NOT NULL,
      plannedStartAt TEXT,
      bounds TEXT NOT NULL,
      stats TEXT NOT NULL,
      pointCount INTEGER NOT NULL,
      waypointCount INTEGER NOT NULL,
      thumbnail TEXT NOT NULL,
      editVersion INTEGER NOT NULL
    )`,
    'CREATE INDEX routesBySha256 ON routes (originalSha256)',
    `CREATE TABLE segments (
      id TEXT PRIMARY KEY,
      routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
      orderIndex INTEGER NOT NULL,
      kind TEXT NOT NULL,
      name TEXT,
      groupIndex INTEGER NOT NULL,
      isIncludedInStats INTEGER NOT NULL,
      UNIQUE (routeId, orderIndex)
    )`,
    `CREATE TABLE points (
      segmentId TEXT PRIMARY KEY REFERENCES segments (id) ON DELETE CASCADE,
      lat BLOB NOT NULL,
      lon BLOB NOT NULL,
      ele BLOB NOT NULL,
      time BLOB NOT NULL,
      cumDist BLOB NOT NULL
    )`,
    `CREATE TABLE waypoints (
      id TEXT PRIMARY KEY,
      routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
      orderIndex INTEGER NOT NULL,
      name TEXT NOT NULL,
      description TEXT NOT NULL,
      symbol TEXT,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      ele REAL,
      time TEXT,
      UNIQUE (routeId, orderIndex)
    )`,
    `CREATE TABLE weatherSamples (
      routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
      orderIndex INTEGER NOT NULL,
      pointIndex INTEGER NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      fetchedAt TEXT NOT NULL,
      expiresAt TEXT NOT NULL,
      forecastHours TEXT NOT NULL,
      PRIMARY KEY (routeId, orderIndex)
    )`,
    'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
  ['ALTER TABLE routes ADD COLUMN isOneGroupPerDay INTEGER NOT NULL DEFAULT 0'],
];
