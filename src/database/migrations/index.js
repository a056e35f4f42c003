import createTables from './001-createTables';

/**
 * Each migration is a list of single SQL statements. The migration at index N
 * produces schema version N + 1. Append only: never edit a released migration.
 */
export const MIGRATIONS = [createTables];
