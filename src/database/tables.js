/** The columns of each table. A table follows the tables it references. */
export const COLUMNS_BY_TABLE = {
  people: [
    'id',
    'name',
    'relationship',
    'notes',
    'photoUri',
    'useInGames',
    'lastAskedAt',
    'wasMissed',
    'createdAt',
    'updatedAt',
  ],
  objectPlaces: [
    'id',
    'item',
    'location',
    'lastAskedAt',
    'wasMissed',
    'createdAt',
    'updatedAt',
  ],
  medications: [
    'id',
    'name',
    'dose',
    'times',
    'notes',
    'showOnToday',
    'updatedAt',
  ],
  doseTicks: ['id', 'medicationId', 'doseTime', 'date', 'tickedAt'],
  appointments: ['id', 'title', 'startsAt', 'place', 'notes'],
  notes: ['id', 'title', 'body', 'updatedAt'],
  emergencyContacts: ['id', 'name', 'relationship', 'phone', 'order'],
  routineItems: [
    'id',
    'label',
    'category',
    'order',
    'active',
    'keepWithDoses',
    'createdDate',
  ],
  routineTicks: ['id', 'itemId', 'date', 'tickedAt'],
  gameLevels: ['gameId', 'level', 'recentAccuracies'],
  sessions: ['id', 'lengthMin', 'startedAt', 'endedAt', 'gamesCompleted'],
  gameResults: [
    'id',
    'gameId',
    'sessionId',
    'level',
    'accuracy',
    'durationSec',
    'playedAt',
    'playedDate',
    'skipped',
  ],
};

export const TABLE_NAMES = Object.keys(COLUMNS_BY_TABLE);

/** Stored as 0 or 1. */
export const BOOLEAN_COLUMNS = [
  'active',
  'keepWithDoses',
  'showOnToday',
  'skipped',
  'useInGames',
  'wasMissed',
];

/** Stored as JSON text. */
export const JSON_COLUMNS = ['recentAccuracies', 'times'];
