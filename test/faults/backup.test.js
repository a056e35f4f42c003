import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { changeReminder } from '../../src/operations/reminder';
import { restoreBackup } from '../../src/operations/restoreBackup';
import { openBackupFile } from '../backupData';
import { buildBackupFile } from '../backupFiles';
import { describeWriteFaults } from './describeWriteFaults';

const MEDICATION = buildMedication({ name: 'Warfarin', photoUri: 'pill.jpg' });
const BACKUP_FILE = buildBackupFile({
  records: {
    medications: [MEDICATION],
    doseTicks: [buildDoseTick(MEDICATION, { date: '2027-01-01' })],
  },
  photos: { 'pill.jpg': 'AAAA' },
});

let backup;

const prepareContext = async context => {
  await context.store.dispatch(changeReminder({ reminderEnabled: true }));
  ({ backup } = await openBackupFile(context, BACKUP_FILE));
};

describeWriteFaults(
  {
    'restoring a backup': dispatch =>
      dispatch(restoreBackup({ backup, onProgress: () => {} })),
  },
  { prepareContext },
);
