import { appointments } from './appointments';
import { emergencyCards, emergencyContacts } from './emergency';
import { gameLevels, gameResults, sessions } from './games';
import { doseTicks, medications } from './medications';
import { notes } from './notes';
import { objectPlaces } from './objectPlaces';
import { people } from './people';
import { routineItems, routineTicks } from './routine';

/**
 * The record definitions by table name, which is a type's only key. A table
 * follows the table that it references. `docs/architecture.md` describes a
 * definition's properties.
 */
export const RECORD_TYPES = {
  people,
  objectPlaces,
  medications,
  doseTicks,
  appointments,
  notes,
  emergencyContacts,
  emergencyCards,
  routineItems,
  routineTicks,
  gameLevels,
  sessions,
  gameResults,
};

export const TABLE_NAMES = Object.keys(RECORD_TYPES);

export const PHOTO_TABLE_NAMES = TABLE_NAMES.filter(
  table => RECORD_TYPES[table].photoField,
);

export const hasField = (table, fieldName) =>
  Object.hasOwn(RECORD_TYPES[table].fields, fieldName);
