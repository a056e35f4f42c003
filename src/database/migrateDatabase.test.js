import { createTestStore } from '../../test/createTestServices';
import { migrateDatabase } from './migrateDatabase';
import { COLUMNS_BY_TABLE } from './tables';

const FIRST_MIGRATION = ['CREATE TABLE first (id TEXT)'];

const readSchema = async transaction => {
  const [{ user_version: version }] = await transaction.execute(
    'PRAGMA user_version',
  );
  const rows = await transaction.execute(
    `SELECT tables.name, json_group_array(columns.name) AS columns
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' GROUP BY tables.name`,
  );
  return {
    version,
    tables: Object.fromEntries(
      rows.map(row => [row.name, JSON.parse(row.columns)]),
    ),
  };
};

const openEmptyDatabase = async () => {
  const { services } = await createTestStore({
    device: { databaseBytes: undefined },
  });
  return services.database;
};

test('creates exactly the columns that tables.js lists', async () => {
  const database = await openEmptyDatabase();

  await migrateDatabase(database);

  expect((await database.transaction(readSchema)).tables).toEqual(
    COLUMNS_BY_TABLE,
  );
});

test('applies only the pending migrations', async () => {
  const database = await openEmptyDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [
    FIRST_MIGRATION,
    ['ALTER TABLE first ADD name TEXT'],
  ]);

  expect(await database.transaction(readSchema)).toEqual({
    version: 2,
    tables: { first: ['id', 'name'] },
  });
});

test('rolls a failed migration back to the previous version', async () => {
  const database = await openEmptyDatabase();

  await expect(
    migrateDatabase(database, [
      FIRST_MIGRATION,
      ['DROP TABLE first', 'INVALID'],
    ]),
  ).rejects.toThrow('syntax error');

  expect(await database.transaction(readSchema)).toEqual({
    version: 1,
    tables: { first: ['id'] },
  });
});
