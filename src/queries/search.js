import { listRecords } from '../database/records';
import { createSearchIndex, SEARCH_TABLES } from '../domain/search/searchIndex';

export const loadSearchIndex = async (transaction, { currentDate }) => {
  const recordsByTable = {};
  for (const table of SEARCH_TABLES) {
    recordsByTable[table] = await listRecords(transaction, { table });
  }
  return createSearchIndex(recordsByTable, currentDate);
};
