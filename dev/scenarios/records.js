// Builders of complete, valid records, for scenarios and tests.
import { RECORD_TYPES } from '../../src/domain/records';
import { addLocalDays, getLocalDate } from '../../src/utils/dates';

const TIMESTAMP = '2025-01-01T12:00:00.000Z';
const TIMESTAMPS = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

let idCount = 0;

const createId = () =>
  `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

/** Returns the local date `dayOffset` days from today. */
export const getRelativeDate = dayOffset =>
  addLocalDays(getLocalDate(), dayOffset);

export const convertToTimestamp = (localDate, localTime) =>
  new Date(`${localDate}T${localTime}`).toISOString();

/** Completes `values` with an id and the defaults of `table`. */
const buildRecord = (table, values) => ({
  ...Object.fromEntries(
    Object.entries(RECORD_TYPES[table].fields).map(([name, field]) => [
      name,
      field.defaultValue,
    ]),
  ),
  id: createId(),
  ...values,
});

export const buildPerson = fields =>
  buildRecord('people', { name: 'Anna Lee', ...TIMESTAMPS, ...fields });

export const buildObjectPlace = fields =>
  buildRecord('objectPlaces', {
    item: 'Reading glasses',
    location: 'Bedside table',
    ...TIMESTAMPS,
    ...fields,
  });

export const buildMedication = fields =>
  buildRecord('medications', {
    name: 'Metformin',
    dose: '500 mg',
    frequency: 'daily',
    times: ['08:00'],
    updatedAt: TIMESTAMP,
    ...fields,
  });

/** A tick of `medication`, by default today's first dose, made at its time. */
export const buildDoseTick = (
  medication,
  {
    date = getLocalDate(),
    doseTime = medication.times[0] ?? null,
    tickedAt = convertToTimestamp(date, doseTime ?? '08:05'),
    ...fields
  } = {},
) =>
  buildRecord('doseTicks', {
    medicationId: medication.id,
    name: medication.name,
    dose: medication.dose,
    doseTime,
    date,
    tickedAt,
    utcOffsetMin: 0 - new Date(tickedAt).getTimezoneOffset(),
    ...fields,
  });

export const buildAppointment = fields =>
  buildRecord('appointments', {
    title: 'Eye check',
    startsAt: `${getRelativeDate(4)}T10:30`,
    ...fields,
  });

export const buildNote = fields =>
  buildRecord('notes', { title: 'Trash day', updatedAt: TIMESTAMP, ...fields });

export const buildEmergencyContact = fields =>
  buildRecord('emergencyContacts', {
    name: 'Rosa Diaz',
    phone: '202 555 0143',
    order: idCount,
    ...fields,
  });

export const buildEmergencyCard = fields =>
  buildRecord('emergencyCards', {
    name: 'Helen Diaz',
    updatedAt: TIMESTAMP,
    ...fields,
  });

export const buildRoutineItem = fields =>
  buildRecord('routineItems', {
    label: 'Take a short walk',
    category: 'movement',
    order: idCount,
    createdDate: '2025-01-01',
    ...fields,
  });

/** `fields` needs `itemId`. */
export const buildRoutineTick = ({ date = getLocalDate(), ...fields }) =>
  buildRecord('routineTicks', {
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

export const buildSession = fields =>
  buildRecord('sessions', {
    lengthMin: 7,
    startedAt: TIMESTAMP,
    endedAt: TIMESTAMP,
    gamesCompleted: 1,
    ...fields,
  });

export const buildGameResult = ({
  playedDate = getLocalDate(),
  ...fields
} = {}) =>
  buildRecord('gameResults', {
    gameId: 'memoryMatch',
    level: 1,
    accuracy: 1,
    durationSec: 120,
    playedAt: convertToTimestamp(playedDate, '09:00'),
    playedDate,
    ...fields,
  });
