// How release 1.0.0 read a backup's rows: it ignored unknown keys and normalized
// what its editors would. These rules are frozen, so they share no code with the
// current editors.
const FIELD_NAMES_BY_TABLE = {
  people:
    'id name relationship notes photo useInGames lastAskedAt wasMissed createdAt updatedAt',
  objectPlaces: 'id item location lastAskedAt wasMissed createdAt updatedAt',
  medications: 'id name dose times notes showOnToday updatedAt',
  doseTicks: 'id medicationId doseTime date tickedAt',
  appointments: 'id title startsAt place notes',
  notes: 'id title body updatedAt',
  emergencyContacts: 'id name relationship phone order',
  routineItems: 'id label category order active createdDate',
  routineTicks: 'id itemId date tickedAt',
  gameLevels: 'gameId level recentAccuracies',
  sessions: 'id lengthMin startedAt endedAt gamesCompleted',
  gameResults:
    'id gameId sessionId level accuracy durationSec playedAt playedDate skipped',
};

const MAX_PHONE_LENGTH = 20;
const PHONE_SEPARATORS = /[\s()[\].·\u2212\p{Pd}]+/gu;
const TRUNK_PREFIX = /^(\(?(?:\+|00|011)? ?\d{1,3}\)?)[\s.\p{Pd}]*\( ?0 ?\)/u;
const TWO_NUMBERS = /[\r\n]|\d{3}[.\p{Pd}]\d{4}\s+\(?\d{3}/u;

const normalizeText = text =>
  text
    .replaceAll('\0', '')
    .replaceAll('\u200B', '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();

const normalizePhone = phone => {
  const visibleText = phone
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (TWO_NUMBERS.test(visibleText)) {
    return phone;
  }
  const text = visibleText
    .replace(TRUNK_PREFIX, '$1 ')
    .replace(PHONE_SEPARATORS, ' ')
    .trim()
    .replace(/^\+ /, '+');
  return text.length > MAX_PHONE_LENGTH ? text.replaceAll(' ', '') : text;
};

const TEXT_FIELD_NAMES = new Set(
  'name relationship notes item location dose title place body label'.split(
    ' ',
  ),
);

const normalizeValue = (name, value) => {
  if (name === 'times' && Array.isArray(value)) {
    return [...new Set(value)].sort();
  }
  if (typeof value !== 'string') {
    return value;
  }
  if (name === 'phone') {
    return normalizePhone(value);
  }
  return TEXT_FIELD_NAMES.has(name) ? normalizeText(value) : value;
};

/** Returns every version 1 table. One that is missing or no array is `undefined`. */
export const readVersion1Rows = records =>
  Object.fromEntries(
    Object.entries(FIELD_NAMES_BY_TABLE).map(([table, nameList]) => {
      const names = nameList.split(' ');
      const readRow = row =>
        Object.fromEntries(
          names.map(name => [name, normalizeValue(name, row?.[name])]),
        );
      const rows = records[table];
      return [table, Array.isArray(rows) ? rows.map(readRow) : undefined];
    }),
  );
