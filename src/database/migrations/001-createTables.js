// `...At` columns hold ISO 8601 instants in UTC, except `startsAt`, which is
// local wall-clock time. `date` and `...Date` columns hold local dates.
export default [
  `CREATE TABLE people (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    relationship TEXT NOT NULL CHECK (length(relationship) <= 40),
    notes TEXT NOT NULL CHECK (length(notes) <= 1000),
    photoUri TEXT CHECK (photoUri NOT LIKE '%/%'),
    useInGames INTEGER NOT NULL CHECK (useInGames IN (0, 1)),
    lastAskedAt TEXT,
    wasMissed INTEGER NOT NULL DEFAULT 0 CHECK (wasMissed IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE objectPlaces (
    id TEXT PRIMARY KEY,
    item TEXT NOT NULL CHECK (length(item) BETWEEN 1 AND 40),
    location TEXT NOT NULL CHECK (length(location) BETWEEN 1 AND 80),
    lastAskedAt TEXT,
    wasMissed INTEGER NOT NULL DEFAULT 0 CHECK (wasMissed IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE medications (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    dose TEXT NOT NULL CHECK (length(dose) <= 40),
    times TEXT NOT NULL CHECK (json_type(times) = 'array'),
    notes TEXT NOT NULL CHECK (length(notes) <= 5000),
    showOnToday INTEGER NOT NULL CHECK (showOnToday IN (0, 1)),
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE doseTicks (
    id TEXT PRIMARY KEY,
    medicationId TEXT NOT NULL REFERENCES medications ON DELETE CASCADE,
    doseTime TEXT NOT NULL CHECK (doseTime IS strftime('%H:%M', doseTime)),
    date TEXT NOT NULL CHECK (date IS date(date)),
    tickedAt TEXT NOT NULL,
    UNIQUE (date, medicationId, doseTime)
  ) STRICT`,

  `CREATE TABLE appointments (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    startsAt TEXT NOT NULL
      CHECK (startsAt IS strftime('%Y-%m-%dT%H:%M', startsAt)),
    place TEXT NOT NULL CHECK (length(place) <= 120),
    notes TEXT NOT NULL CHECK (length(notes) <= 5000)
  ) STRICT`,
  'CREATE INDEX appointmentsByStart ON appointments (startsAt)',

  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    body TEXT NOT NULL CHECK (length(body) <= 5000),
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX notesByUpdate ON notes (updatedAt)',

  `CREATE TABLE emergencyContacts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    relationship TEXT NOT NULL CHECK (length(relationship) <= 40),
    phone TEXT NOT NULL
      CHECK (length(phone) BETWEEN 3 AND 20 AND phone NOT GLOB '*[^0-9+ ]*'),
    "order" INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE routineItems (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
    category TEXT NOT NULL CHECK (category IN
      ('movement', 'medication', 'meals', 'hydration', 'rest', 'other')),
    "order" INTEGER NOT NULL,
    active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
    keepWithDoses INTEGER NOT NULL DEFAULT 0 CHECK (keepWithDoses IN (0, 1)),
    createdDate TEXT NOT NULL CHECK (createdDate IS date(createdDate))
  ) STRICT`,

  `CREATE TABLE routineTicks (
    id TEXT PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES routineItems ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    tickedAt TEXT NOT NULL,
    UNIQUE (date, itemId)
  ) STRICT`,

  `CREATE TABLE gameLevels (
    gameId TEXT PRIMARY KEY,
    level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 10),
    recentAccuracies TEXT NOT NULL
      CHECK (json_array_length(recentAccuracies) <= 5)
  ) STRICT`,

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    lengthMin INTEGER NOT NULL CHECK (lengthMin IN (5, 7, 10)),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    gamesCompleted INTEGER NOT NULL DEFAULT 0 CHECK (gamesCompleted >= 0)
  ) STRICT`,
  'CREATE INDEX openSessions ON sessions (id) WHERE endedAt IS NULL',

  `CREATE TABLE gameResults (
    id TEXT PRIMARY KEY,
    gameId TEXT NOT NULL,
    sessionId TEXT REFERENCES sessions,
    level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 10),
    accuracy REAL NOT NULL CHECK (accuracy BETWEEN 0 AND 1),
    durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
    playedAt TEXT NOT NULL,
    playedDate TEXT NOT NULL CHECK (playedDate IS date(playedDate)),
    skipped INTEGER NOT NULL CHECK (skipped IN (0, 1))
  ) STRICT`,
  'CREATE INDEX gameResultsByDate ON gameResults (skipped, playedDate)',
  'CREATE INDEX gameResultsByGame ON gameResults (gameId, playedAt)',
  'CREATE INDEX gameResultsBySession ON gameResults (sessionId)',
];
