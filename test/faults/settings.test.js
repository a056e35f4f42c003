import { migrateDatabase } from '../../src/database/migrateDatabase';
import { MIGRATIONS } from '../../src/database/migrations';
import { deleteAllData } from '../../src/operations/deleteAllData';
import { changeReminder } from '../../src/operations/reminder';
import { updateSettings } from '../../src/operations/settings';
import { startApp } from '../../src/operations/startApp';
import { describeWriteFaults } from './describeWriteFaults';

const prepareReminder = ({ store }) =>
  store.dispatch(changeReminder({ reminderEnabled: true }));

const preparePreviousSchema = ({ services }) =>
  migrateDatabase(services.database, MIGRATIONS.slice(0, -1));

const readSchema = ({ runQuery }) =>
  runQuery(async ({ execute }) => ({
    schema: await execute('SELECT sql FROM sqlite_schema ORDER BY name'),
    version: await execute('PRAGMA user_version'),
  }));

const SETTINGS_KEYS = ['storedSettings', 'appliedSettings', 'reminder'];

describeWriteFaults(
  {
    'changing a setting': updateSettings({ highContrast: true }),
    'enabling the reminder': changeReminder({ reminderEnabled: true }),
  },
  { atomicKeys: SETTINGS_KEYS },
);

describeWriteFaults(
  {
    'changing the reminder time': changeReminder({ reminderTime: '11:15' }),
    'disabling the reminder': changeReminder({ reminderEnabled: false }),
  },
  { atomicKeys: SETTINGS_KEYS, prepareContext: prepareReminder },
);

describeWriteFaults(
  { 'deleting all data': deleteAllData() },
  { prepareContext: prepareReminder },
);

describeWriteFaults(
  { 'applying the latest migration at startup': startApp() },
  {
    atomicKeys: ['schema', 'version'],
    device: { databaseBytes: undefined },
    prepareContext: preparePreviousSchema,
    readState: readSchema,
  },
);
