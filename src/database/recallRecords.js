// The saved records from which the two personal games are built.
import { MIN_RECORD_COUNT } from '../constants/games';
import { selectRows, updateRow } from './rows';

const SOURCES_BY_GAME_ID = {
  facesAndNames: {
    table: 'people',
    sql: `SELECT id, name, relationship, photoUri, lastAskedAt, wasMissed
          FROM people WHERE useInGames`,
  },
  objectRecall: {
    table: 'objectPlaces',
    sql: 'SELECT id, item, location, lastAskedAt, wasMissed FROM objectPlaces',
  },
};

/** Resolves `[]` for a game that uses no saved records. */
export const listRecallRecords = async (transaction, gameId) => {
  const source = SOURCES_BY_GAME_ID[gameId];
  return source ? selectRows(transaction, source.sql) : [];
};

export const isGameLocked = async (transaction, gameId) => {
  const source = SOURCES_BY_GAME_ID[gameId];
  if (!source) {
    return false;
  }
  const rows = await transaction.execute(`${source.sql} LIMIT ?`, [
    MIN_RECORD_COUNT,
  ]);
  return rows.length < MIN_RECORD_COUNT;
};

/** Each outcome is `{ id, wasMissed }`. */
export const saveRecallOutcomes = async (
  transaction,
  gameId,
  outcomes,
  lastAskedAt,
) => {
  for (const { id, wasMissed } of outcomes) {
    await updateRow(transaction, SOURCES_BY_GAME_ID[gameId].table, id, {
      wasMissed,
      lastAskedAt,
    });
  }
};
