import { createTestStore } from '../../test/createTestServices';
import { RECORD_TYPES, TABLE_NAMES } from '../domain/records';
import { migrateDatabase } from './migrateDatabase';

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
      rows.map(row => [row.name, JSON.parse(row.columns).sort()]),
    ),
  };
};

const openEmptyDatabase = async () => {
  const { services } = await createTestStore({
    device: { databaseBytes: undefined },
  });
  return services.database;
};

test('creates exactly the columns of the record definitions', async () => {
  const database = await openEmptyDatabase();

  await migrateDatabase(database);

  expect((await database.transaction(readSchema)).tables).toEqual(
    Object.fromEntries(
      TABLE_NAMES.map(table => [
        table,
        Object.keys(RECORD_TYPES[table].fields).sort(),
      ]),
    ),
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
