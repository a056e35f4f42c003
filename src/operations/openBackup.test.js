import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { buildNote, buildPerson } from '../../dev/scenarios/records';
import { openBackupFile, recordCallNames } from '../../test/backupData';
import {
  buildBackupEntries,
  encodeDocument,
  prefixEntries,
  readFixture,
} from '../../test/backupFiles';
import { createTestStore } from '../../test/createTestServices';

const ENTRIES = buildBackupEntries({
  records: {
    people: [buildPerson({ photoUri: 'anna.jpg' })],
    notes: [buildNote()],
  },
  photos: { 'anna.jpg': Buffer.from('photo content').toString('base64') },
});
const VERSION_1_FILE = readFixture('v1/backup.json');
const NAME = 'Memory Porch backup 2027-01-02';

/** An entry set to `null` is left out. The archive is not compressed. */
const editArchive = changes => {
  const entries = Object.entries({ ...ENTRIES, ...changes });
  const keptEntries = entries.filter(([, bytes]) => bytes !== null);
  return Buffer.from(zipSync(Object.fromEntries(keptEntries), { level: 0 }));
};

const ARCHIVE = editArchive();
const LAST_HEADER_OFFSET = ARCHIVE.lastIndexOf('PK\x01\x02');

const replaceByte = (offset, value) =>
  Buffer.from(ARCHIVE).fill(value, offset, offset + 1);

const editManifest = changes =>
  editArchive({
    'manifest.json': encodeDocument({
      createdDate: '2027-01-02',
      pageCount: 2,
      ...changes,
    }),
  });

const FILES_BY_STATUS = {
  empty: { 'a file of zero bytes': new Uint8Array() },
  wrongFormat: {
    'a text file': strToU8('Shopping list'),
    'another archive': zipSync({ 'word/document.xml': strToU8('<a/>') }),
    'another manifest': zipSync({ 'manifest.json': strToU8('{}') }),
  },
  archiveEntry: {
    'the unpacked manifest': ENTRIES['manifest.json'],
    'an unpacked page': ENTRIES['records/1.json'],
  },
  nested: {
    'a zipped archive': zipSync({ [`${NAME}.zip`]: ARCHIVE }),
    'a zipped version 1 file': zipSync({ [`${NAME}.json`]: VERSION_1_FILE }),
    'two backups in one archive': zipSync({
      ...prefixEntries(`${NAME}/`, ENTRIES),
      ...prefixEntries(`${NAME} 2/`, ENTRIES),
    }),
  },
  encrypted: { 'an encrypted entry': replaceByte(LAST_HEADER_OFFSET + 8, 1) },
  newerVersion: { 'a newer manifest': editManifest({ formatVersion: 3 }) },
  truncated: {
    'a missing page': editArchive({ 'records/2.json': null }),
    'an empty page': editArchive({ 'records/2.json': new Uint8Array() }),
    'half a version 1 file': VERSION_1_FILE.subarray(0, 500),
  },
  damaged: {
    'a changed photo byte': replaceByte(ARCHIVE.indexOf('photo content'), 0),
    'a broken central directory': replaceByte(LAST_HEADER_OFFSET, 0),
    'an understated size': replaceByte(LAST_HEADER_OFFSET + 24, 1),
    'a symbolic link': replaceByte(LAST_HEADER_OFFSET + 41, 0xa1),
    'an impossible date': editManifest({ createdDate: '2027-02-30' }),
    'a missing page count': editManifest({ pageCount: undefined }),
  },
};

let context;

beforeEach(async () => {
  context = await createTestStore();
});

describe.each(Object.entries(FILES_BY_STATUS))(
  'resolves %s',
  (status, files) => {
    test.each(Object.entries(files))('for %s', async (_, bytes) => {
      expect(await openBackupFile(context, bytes)).toEqual({ status });
    });
  },
);

test('resolves empty for a file that Android refuses to copy', async () => {
  context.services.documentPicker.copyDocument = async () => ({
    status: 'empty',
  });

  expect(await openBackupFile(context, new Uint8Array())).toEqual({
    status: 'empty',
  });
});

test('reports an archive that is cut anywhere as truncated', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 2, max: ARCHIVE.length - 1 }),
      async length => {
        const result = await openBackupFile(
          context,
          ARCHIVE.subarray(0, length),
        );

        expect(result).toEqual({ status: 'truncated' });
      },
    ),
  ));

test.each([
  ['photos', { 'photos/anna.jpg': null }],
  ['notes', { 'records/2.json': encodeDocument({ records: { notes: [{}] } }) }],
])('names the %s as the damaged part', async (damagedPart, changes) => {
  const result = await openBackupFile(context, editArchive(changes));

  expect(result).toEqual({ status: 'damaged', damagedPart });
});

test.each([
  'photos/../../database/a',
  '/documents/a',
  'photos\\..\\a',
  'photos/a\0b',
])('unpacks nothing from an archive with the entry %j', async entryPath => {
  const callNames = recordCallNames(context.device);

  const { status } = await openBackupFile(
    context,
    editArchive({ [entryPath]: strToU8('x') }),
  );

  expect(status).toBe('damaged');
  expect(callNames).not.toContain('archive.unpackEntries');
});

test('leaves no file of a refused backup', async () => {
  await openBackupFile(context, editArchive({ 'photos/anna.jpg': null }));

  expect([...context.device.files.keys()]).toEqual([]);
});

test('does not call a backup damaged if the phone fails to unpack it', async () => {
  context.device.failingCalls = ['archive.unpackEntries'];

  await expect(openBackupFile(context, ARCHIVE)).rejects.toThrow(
    'archive.unpackEntries',
  );
});
