import initSqlJs from 'sql.js';
import { createFakeServices } from '../dev/fakes';
import { createDevice } from '../dev/fakes/device';
import { createStoredData } from '../dev/scenarios/createStoredData';
import { selectRows } from '../src/database/rows';
import { TABLE_NAMES } from '../src/domain/records';
import { readSettings } from '../src/operations/settings';
import { createStore } from '../src/store/createStore';
import { memoize } from '../src/utils/memoize';

const sqlJsPromise = initSqlJs();

// Many tests of a file share a scenario, and its migrations are slow.
const loadStoredData = memoize(async scenarioJson =>
  createStoredData(JSON.parse(scenarioJson), await sqlJsPromise),
);

/** Resolves an object that maps each table name to its records. */
const readAllTables = async transaction => {
  const recordsByTable = {};
  for (const table of TABLE_NAMES) {
    recordsByTable[table] = await selectRows(
      transaction,
      `SELECT * FROM ${table} ORDER BY rowid`,
    );
  }
  return recordsByTable;
};

/**
 * Returns fake services on a new device. `device` overrides fields of
 * `createDevice`. The other options form a scenario for `createStoredData`.
 */
export const createTestServices = async ({
  device: overrides,
  ...scenario
} = {}) => {
  const storedData = await loadStoredData(JSON.stringify(scenario));
  const device = createDevice({
    ...storedData,
    files: new Map(storedData.files),
    ...overrides,
  });
  const services = createFakeServices(device, await sqlJsPromise);
  const readTables = () => services.database.transaction(readAllTables);
  return { device, services, readTables };
};

/** Adds an open database and a store, for tests of queries and operations. */
export const createTestStore = async options => {
  const context = await createTestServices(options);
  const { services } = context;
  await services.database.open();
  const runQuery = (query, ...parameters) =>
    services.database.transaction(transaction =>
      query(transaction, ...parameters),
    );
  return {
    ...context,
    runQuery,
    store: createStore(services, readSettings(services)),
  };
};
