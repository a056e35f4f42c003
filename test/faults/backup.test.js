import { parseBackup } from '../../src/domain/backup/parseBackup';
import { changeReminder } from '../../src/operations/reminder';
import { restoreBackup } from '../../src/operations/restoreBackup';
import backupContent from '../fixtures/v1/backup.json';
import { describeWriteFaults } from './describeWriteFaults';

const prepareReminder = ({ store }) =>
  store.dispatch(changeReminder({ reminderEnabled: true }));

describeWriteFaults(
  {
    'restoring a backup': restoreBackup(
      parseBackup(JSON.stringify(backupContent)).backup,
    ),
  },
  { prepareContext: prepareReminder },
);
