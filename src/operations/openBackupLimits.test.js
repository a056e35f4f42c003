import { zipSync } from 'fflate';
import { buildNote, buildPerson } from '../../dev/scenarios/records';
import {
  listTemporaryPaths,
  openBackupFile,
  recordCallNames,
} from '../../test/backupData';
import { buildBackupEntries, readFixture } from '../../test/backupFiles';
import { createTestStore } from '../../test/createTestServices';

const ENTRIES = buildBackupEntries({
  records: {
    people: [buildPerson({ photoUri: 'anna.jpg' })],
    notes: [buildNote()],
  },
  photos: { 'anna.jpg': 'AAAA' },
});
const ARCHIVE = zipSync(ENTRIES);
const VERSION_1_FILE = readFixture('v1/backup.json');

let context;

beforeEach(async () => {
  context = await createTestStore();
});

test('refuses a small archive with a large content before it unpacks it', async () => {
  const bytes = zipSync({
    ...ENTRIES,
    'photos/anna.jpg': new Uint8Array(5000),
  });
  const callNames = recordCallNames(context.device);

  const { status } = await openBackupFile(context, bytes, {
    limits: { maxUnpackedBytes: 5000 },
  });

  expect(status).toBe('tooLarge');
  expect(callNames).not.toContain('archive.unpackEntries');
});

test('neither counts nor unpacks a file beside the backup', async () => {
  const bytes = zipSync({ ...ENTRIES, 'photos.mov': new Uint8Array(5000) });

  const { status } = await openBackupFile(context, bytes, {
    limits: { maxUnpackedBytes: 5000 },
  });

  expect(status).toBe('valid');
  expect(listTemporaryPaths(context.device)).toHaveLength(4);
});

test('refuses a file over the limit before it copies it', async () => {
  const callNames = recordCallNames(context.device);

  const { status } = await openBackupFile(context, ARCHIVE, {
    limits: { maxFileBytes: ARCHIVE.length - 1 },
  });

  expect(status).toBe('tooLarge');
  expect(callNames).not.toContain('documentPicker.copyDocument');
});

test.each([
  ['wrongFormat', VERSION_1_FILE],
  ['damaged', ARCHIVE],
])(
  'resolves %s instead of reading a text over the limit',
  async (expectedStatus, bytes) => {
    const callNames = recordCallNames(context.device);

    const { status } = await openBackupFile(context, bytes, {
      limits: { maxJsonBytes: 50 },
    });

    expect(status).toBe(expectedStatus);
    expect(callNames).not.toContain('fileSystem.readTextFile');
  },
);
