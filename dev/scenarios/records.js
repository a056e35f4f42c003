// Builders of complete, valid records, for scenarios and tests.
import { addLocalDays, getLocalDate } from '../../src/utils/dates';

const TIMESTAMP = '2025-01-01T12:00:00.000Z';
const TIMESTAMPS = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
const NEVER_ASKED = { lastAskedAt: null, wasMissed: false };

let idCount = 0;

const createId = () =>
  `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

/** Returns the local date `dayOffset` days from today. */
export const getRelativeDate = dayOffset =>
  addLocalDays(getLocalDate(), dayOffset);

export const convertToTimestamp = (localDate, localTime) =>
  new Date(`${localDate}T${localTime}`).toISOString();

export const buildPerson = fields => ({
  id: createId(),
  name: 'Anna Lee',
  relationship: '',
  notes: '',
  photoUri: null,
  useInGames: true,
  ...NEVER_ASKED,
  ...TIMESTAMPS,
  ...fields,
});

export const buildObjectPlace = fields => ({
  id: createId(),
  item: 'Reading glasses',
  location: 'Bedside table',
  ...NEVER_ASKED,
  ...TIMESTAMPS,
  ...fields,
});

export const buildMedication = fields => ({
  id: createId(),
  name: 'Metformin',
  dose: '500 mg',
  times: ['08:00'],
  notes: '',
  showOnToday: false,
  updatedAt: TIMESTAMP,
  ...fields,
});

export const buildAppointment = fields => ({
  id: createId(),
  title: 'Eye check',
  startsAt: `${getRelativeDate(4)}T10:30`,
  place: '',
  notes: '',
  ...fields,
});

export const buildNote = fields => ({
  id: createId(),
  title: 'Trash day',
  body: '',
  updatedAt: TIMESTAMP,
  ...fields,
});

export const buildEmergencyContact = fields => ({
  id: createId(),
  name: 'Rosa Diaz',
  relationship: '',
  phone: '202 555 0143',
  order: idCount,
  ...fields,
});

export const buildRoutineItem = fields => ({
  id: createId(),
  label: 'Take a short walk',
  category: 'movement',
  order: idCount,
  active: true,
  keepWithDoses: false,
  createdDate: '2025-01-01',
  ...fields,
});

/** `fields` needs `itemId` for a routine tick, or `medicationId` and `doseTime` for a dose tick. */
export const buildTick = ({ date = getLocalDate(), ...fields }) => ({
  id: createId(),
  date,
  tickedAt: convertToTimestamp(date, '08:05'),
  ...fields,
});

export const buildGameLevel = fields => ({
  gameId: 'memoryMatch',
  level: 1,
  recentAccuracies: [],
  ...fields,
});

export const buildSession = fields => ({
  id: createId(),
  lengthMin: 7,
  startedAt: TIMESTAMP,
  endedAt: TIMESTAMP,
  gamesCompleted: 1,
  ...fields,
});

export const buildGameResult = ({
  playedDate = getLocalDate(),
  ...fields
} = {}) => ({
  id: createId(),
  gameId: 'memoryMatch',
  sessionId: null,
  level: 1,
  accuracy: 1,
  durationSec: 120,
  playedAt: convertToTimestamp(playedDate, '09:00'),
  playedDate,
  skipped: false,
  ...fields,
});
