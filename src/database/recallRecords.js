// The saved records from which the two personal games are built.
import { MIN_RECORD_COUNT } from '../constants/games';
import { selectRows, updateRow } from './rows';

// With fewer records, one would be asked twice in a row.
const MIN_PLAYABLE_RECORD_COUNT = 2;

const SOURCES_BY_GAME_ID = {
  facesAndNames: {
    table: 'people',
    textColumns: 'name, relationship',
    condition: 'useInGames',
  },
  objectRecall: {
    table: 'objectPlaces',
    textColumns: 'item, location',
    condition: 'TRUE',
  },
};

const hasRows = async (transaction, table, condition, minRowCount) => {
  const rows = await transaction.execute(
    `SELECT 1 FROM ${table} WHERE ${condition} LIMIT ?`,
    [minRowCount],
  );
  return rows.length === minRowCount;
};

/** Every saved record counts toward unlocking, whatever its `useInGames`. */
export const isGameLocked = async (transaction, gameId) => {
  const source = SOURCES_BY_GAME_ID[gameId];
  return (
    source !== undefined &&
    !(await hasRows(transaction, source.table, 'TRUE', MIN_RECORD_COUNT))
  );
};

/** Resolves whether enough records are turned on for the game. */
export const isGamePlayable = async (transaction, gameId) => {
  const source = SOURCES_BY_GAME_ID[gameId];
  return (
    source === undefined ||
    hasRows(
      transaction,
      source.table,
      source.condition,
      MIN_PLAYABLE_RECORD_COUNT,
    )
  );
};

/**
 * Resolves `[]` for a game that uses no saved records. There is no limit,
 * because any record can make a distractor a true answer.
 */
export const listRecallRecords = async (transaction, gameId) => {
  const source = SOURCES_BY_GAME_ID[gameId];
  if (source === undefined) {
    return [];
  }
  return selectRows(
    transaction,
    `SELECT id, ${source.textColumns}, photoUri,
       lastAskedAt, lastAskedAnswer, wasMissed
     FROM ${source.table} WHERE ${source.condition}`,
  );
};

/** Each outcome is `{ id, wasMissed, lastAskedAnswer }`. */
export const saveRecallOutcomes = async (
  transaction,
  gameId,
  outcomes,
  lastAskedAt,
) => {
  for (const { id, ...changes } of outcomes) {
    await updateRow(transaction, SOURCES_BY_GAME_ID[gameId].table, id, {
      ...changes,
      lastAskedAt,
    });
  }
};
