import initSqlJs from 'sql.js';
import { startApp } from '../src/operations/startApp';
import { readFixture } from './backupFiles';
import { createTestStore } from './createTestServices';

/**
 * Starts the app's store on the database and settings of `fixtures/<directory>`.
 * `extraSql` adds rows in that version's schema.
 */
export const startFixtureDevice = async (
  directory,
  { photos, extraSql = '' },
) => {
  const { Database } = await initSqlJs();
  const connection = new Database();
  connection.exec(readFixture(`${directory}/database.sql`) + extraSql);
  const context = await createTestStore({
    photos,
    device: {
      databaseBytes: connection.export(),
      settingsText: readFixture(`${directory}/settings.json`).toString(),
    },
  });
  const status = await context.store.dispatch(startApp());
  if (status !== 'ready') {
    throw new Error(
      `startApp resolved status=${status} for directory=${directory}`,
    );
  }
  return context;
};
