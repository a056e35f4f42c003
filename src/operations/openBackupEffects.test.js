// What `openBackup` reports about a valid file.
import {
  buildGameResult,
  buildMedication,
  buildPerson,
  buildRoutineItem,
} from '../../dev/scenarios/records';
import { openBackupFile, saveBackupFile } from '../../test/backupData';
import { buildBackupFile } from '../../test/backupFiles';
import { createTestStore } from '../../test/createTestServices';

const MEDICATION = buildMedication({ photoUri: 'pill.jpg' });
const SCENARIO = {
  records: {
    people: [buildPerson({ photoUri: 'anna.jpg' }), buildPerson()],
    medications: [MEDICATION],
    routineItems: [
      buildRoutineItem(),
      buildRoutineItem(),
      buildRoutineItem({ active: false }),
    ],
    gameResults: [
      buildGameResult(),
      buildGameResult(),
      buildGameResult({ skipped: true }),
    ],
  },
  photos: { 'anna.jpg': 'AAAA', 'pill.jpg': 'BBBB' },
};

let context;

beforeEach(async () => {
  context = await createTestStore(SCENARIO);
});

test('counts the visible records of the backup and of the phone', async () => {
  const expectedCounts = {
    people: 2,
    photos: 2,
    routineItems: 2,
    gameResults: 2,
  };
  const { bytes } = await saveBackupFile(context, {
    limits: { recordsPerPage: 1 },
  });

  const { backup, effects } = await openBackupFile(context, bytes);

  expect(backup.recordCounts).toMatchObject(expectedCounts);
  expect(effects.replacedCounts).toMatchObject(expectedCounts);
});

test.each([
  ['the same photo under another name', 'BBBB', []],
  ['another photo', 'CCCCCCCC', [{ changedFields: ['photoUri'] }]],
])('compares a medication that has %s', async (_, photo, expectedChanges) => {
  const bytes = buildBackupFile({
    records: { medications: [{ ...MEDICATION, photoUri: 'other.jpg' }] },
    photos: { 'other.jpg': photo },
  });

  const { effects } = await openBackupFile(context, bytes);

  expect(effects.medicationChanges.changed).toMatchObject(expectedChanges);
});

test.each([
  [true, false, true],
  [false, true, true],
  [false, false, false],
])(
  'for the reminder %s on the phone and %s in the backup, has disablesReminder=%s',
  async (isOnPhone, isInBackup, expectedValue) => {
    const { effects } = await openBackupFile(
      await createTestStore({ settings: { reminderEnabled: isOnPhone } }),
      buildBackupFile({ settings: { reminderEnabled: isInBackup } }),
    );

    expect(effects.disablesReminder).toBe(expectedValue);
  },
);
