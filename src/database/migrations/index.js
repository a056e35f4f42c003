import createTables from './001-createTables';
import gameStatements from './002/games';
import medicationStatements from './002/medications';
import memoryToolStatements from './002/memoryTools';

/**
 * Each migration is a list of single SQL statements. The migration at index N
 * produces schema version N + 1. Append only: never edit a released migration.
 */
export const MIGRATIONS = [
  createTables,
  [...memoryToolStatements, ...medicationStatements, ...gameStatements],
];
