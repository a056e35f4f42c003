import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

/** Replaces only the library's C++ object, so its queue and transactions run. */
const createNativeModule = sqlite => {
  const execute = (databaseName, sql, parameters) => {
    const statement = sqlite.prepare(sql, parameters);
    const results = [];
    while (statement.step()) {
      results.push(statement.getAsObject());
    }
    return { results, rowsAffected: sqlite.getRowsModified() };
  };
  return {
    open: jest.fn(),
    execute: jest.fn(execute),
    executeAsync: async (...parameters) => execute(...parameters),
  };
};

let sqlite;
let nativeModule;
let database;

const runStatement = (sql, parameters) =>
  database.transaction(transaction => transaction.execute(sql, parameters));

beforeEach(async () => {
  // The library starts each transaction with `setImmediate`.
  jest.useRealTimers();
  const sqlJs = await sqlJsPromise;
  sqlite = new sqlJs.Database();
  sqlite.run(`CREATE TABLE items (
    id INTEGER PRIMARY KEY,
    parentId INTEGER REFERENCES items DEFERRABLE INITIALLY DEFERRED)`);
  nativeModule = createNativeModule(sqlite);

  jest.resetModules();
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: () => nativeModule },
  }));
  database = require('./database').createDatabase();
});

describe('open', () => {
  test('opens the file in the database directory', async () => {
    await database.open();

    expect(nativeModule.open).toHaveBeenCalledWith(
      'memory-porch.sqlite',
      'database',
    );
  });

  test.each(['foreign_keys', 'secure_delete'])('enables %s', async pragma => {
    await database.open();

    expect(await runStatement(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: 1 }]);
  });

  test('keeps temporary storage in memory', async () => {
    const TEMP_STORE_MEMORY = 2;

    await database.open();

    expect(await runStatement('PRAGMA temp_store')).toEqual([
      { temp_store: TEMP_STORE_MEMORY },
    ]);
  });

  test('reuses an open connection', async () => {
    await database.open();

    await database.open();

    expect(nativeModule.open).toHaveBeenCalledTimes(1);
  });

  test('succeeds on a retry after a failure', async () => {
    nativeModule.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(database.open()).rejects.toThrow('unable to open');

    await database.open();

    expect(await runStatement('SELECT id FROM items')).toEqual([]);
  });
});

describe('transaction', () => {
  beforeEach(() => database.open());

  test('commits a write and resolves rows as an array', async () => {
    await runStatement('INSERT INTO items (id) VALUES (?)', [7]);

    expect(await runStatement('SELECT id FROM items')).toEqual([{ id: 7 }]);
  });

  test('rolls back a failed callback before a concurrent read runs', async () => {
    const write = database.transaction(async transaction => {
      await transaction.execute('INSERT INTO items (id) VALUES (1)');
      throw new Error('Callback failed');
    });
    const read = runStatement('SELECT id FROM items');

    await expect(write).rejects.toThrow('Callback failed');
    expect(await read).toEqual([]);
  });

  test('accepts a write after a COMMIT fails and leaves its transaction open', async () => {
    await expect(
      runStatement('INSERT INTO items (id, parentId) VALUES (1, 99)'),
    ).rejects.toThrow('FOREIGN KEY constraint failed');

    await runStatement('INSERT INTO items (id) VALUES (2)');

    expect(await runStatement('SELECT id FROM items')).toEqual([{ id: 2 }]);
  });

  test('rejects with the COMMIT error when SQLite rolls back by itself', async () => {
    nativeModule.execute.mockImplementationOnce(() => {
      sqlite.run('ROLLBACK');
      throw new Error('database or disk is full');
    });

    const write = runStatement('INSERT INTO items (id) VALUES (1)');

    await expect(write).rejects.toThrow('database or disk is full');
  });
});
