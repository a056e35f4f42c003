// What a backup's tables may hold. These rules are at least as strict as the
// database's constraints, so the database accepts every file that passes them.
import { createBooleanRule, createOptionalRule } from '../fieldRules';
import {
  APPOINTMENT_RULES,
  EMERGENCY_CONTACT_RULES,
  MEDICATION_RULES,
  NOTE_RULES,
  OBJECT_PLACE_RULES,
  PERSON_RULES,
  ROUTINE_ITEM_RULES,
} from '../recordRules';
import {
  accuracyListRule,
  accuracyRule,
  dateRule,
  gameIdRule,
  idRule,
  levelRule,
  optionalTimestampRule,
  photoRule,
  sessionLengthRule,
  timeRule,
  timestampRule,
  unsignedIntegerRule,
} from './valueRules';

const RECALL_RECORD_RULES = {
  id: idRule,
  lastAskedAt: optionalTimestampRule,
  wasMissed: createBooleanRule(false),
  createdAt: timestampRule,
  updatedAt: timestampRule,
};

const TICK_RULES = { id: idRule, date: dateRule, tickedAt: timestampRule };

/** The field rules of each table. A table follows the table it references. */
export const RULES_BY_TABLE = {
  people: { ...RECALL_RECORD_RULES, ...PERSON_RULES, photo: photoRule },
  objectPlaces: { ...RECALL_RECORD_RULES, ...OBJECT_PLACE_RULES },
  medications: { id: idRule, ...MEDICATION_RULES, updatedAt: timestampRule },
  doseTicks: { ...TICK_RULES, medicationId: idRule, doseTime: timeRule },
  appointments: { id: idRule, ...APPOINTMENT_RULES },
  notes: { id: idRule, ...NOTE_RULES, updatedAt: timestampRule },
  emergencyContacts: {
    id: idRule,
    ...EMERGENCY_CONTACT_RULES,
    order: unsignedIntegerRule,
  },
  routineItems: {
    id: idRule,
    ...ROUTINE_ITEM_RULES,
    order: unsignedIntegerRule,
    active: createBooleanRule(true),
    keepWithDoses: createBooleanRule(false),
    createdDate: dateRule,
  },
  routineTicks: { ...TICK_RULES, itemId: idRule },
  gameLevels: {
    gameId: gameIdRule,
    level: levelRule,
    recentAccuracies: createOptionalRule(accuracyListRule, []),
  },
  sessions: {
    id: idRule,
    lengthMin: sessionLengthRule,
    startedAt: timestampRule,
    endedAt: optionalTimestampRule,
    gamesCompleted: createOptionalRule(unsignedIntegerRule, 0),
  },
  gameResults: {
    id: idRule,
    gameId: gameIdRule,
    sessionId: createOptionalRule(idRule, null),
    level: levelRule,
    accuracy: accuracyRule,
    durationSec: unsignedIntegerRule,
    playedAt: timestampRule,
    playedDate: dateRule,
    skipped: createBooleanRule(false),
  },
};

/** Each key is a list of fields. An unlisted table has the one key `['id']`. */
export const UNIQUE_KEYS_BY_TABLE = {
  doseTicks: [['id'], ['date', 'medicationId', 'doseTime']],
  routineTicks: [['id'], ['date', 'itemId']],
  gameLevels: [['gameId']],
};

/** Unless it is `null`, `field` holds the id of a record in `parentTable`. */
export const FOREIGN_KEY_BY_TABLE = {
  doseTicks: { field: 'medicationId', parentTable: 'medications' },
  routineTicks: { field: 'itemId', parentTable: 'routineItems' },
  gameResults: { field: 'sessionId', parentTable: 'sessions' },
};
