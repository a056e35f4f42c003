import { unzipSync } from 'fflate';
import {
  buildNote,
  buildObjectPlace,
  buildPerson,
} from '../../dev/scenarios/records';
import {
  listTemporaryPaths,
  openBackupFile,
  recordCallNames,
  saveBackupFile,
} from '../../test/backupData';
import { readArchiveJson } from '../../test/backupFiles';
import { createTestStore } from '../../test/createTestServices';
import { createRange, sumBy } from '../utils/arrays';
import { deleteRecord } from './records';
import { readSettings } from './settings';

const SCENARIO = {
  records: {
    people: [buildPerson({ photoUri: 'anna.jpg' })],
    objectPlaces: [buildObjectPlace({ photoUri: 'keys.jpg' })],
  },
  photos: { 'anna.jpg': 'AAAA', 'keys.jpg': 'BBBB', 'unused.jpg': 'CCCC' },
};

const measureUnpackedSize = async () => {
  const { bytes } = await saveBackupFile(await createTestStore(SCENARIO));
  return sumBy(Object.values(unzipSync(bytes)), content => content.length);
};

let context;

beforeEach(async () => {
  context = await createTestStore(SCENARIO);
});

test('names the file after the local date', async () => {
  jest.setSystemTime(new Date('2027-01-08T23:30:00-05:00'));

  const { fileName } = await saveBackupFile(context);

  expect(fileName).toBe('Memory Porch backup 2027-01-08.zip');
});

test('archives the manifest, the pages and the photos in use', async () => {
  const { bytes } = await saveBackupFile(context);

  expect(Object.keys(unzipSync(bytes)).sort()).toEqual([
    'manifest.json',
    'photos/anna.jpg',
    'photos/keys.jpg',
    'records/1.json',
    'records/2.json',
  ]);
});

test('splits a table into pages', async () => {
  const notes = createRange(3).map(() => buildNote());
  const noteContext = await createTestStore({ records: { notes } });

  const { bytes } = await saveBackupFile(noteContext, {
    limits: { recordsPerPage: 2 },
  });

  expect(
    [1, 2].map(page => readArchiveJson(bytes, `records/${page}.json`).records),
  ).toEqual([{ notes: notes.slice(0, 2) }, { notes: notes.slice(2) }]);
});

test('saves a record whose photo file is missing without the photo', async () => {
  context.device.files.delete('/documents/photos/anna.jpg');

  const { bytes } = await saveBackupFile(context);

  expect(readArchiveJson(bytes, 'records/1.json').records).toMatchObject({
    people: [{ name: 'Anna Lee', photoUri: null }],
  });
});

test('saves a file of exactly the limit, which opens again', async () => {
  const limits = { maxUnpackedBytes: await measureUnpackedSize() };

  const { bytes } = await saveBackupFile(context, { limits });

  expect((await openBackupFile(context, bytes, { limits })).status).toBe(
    'valid',
  );
});

test('refuses one byte over the limit before it copies a photo', async () => {
  const limits = { maxUnpackedBytes: (await measureUnpackedSize()) - 1 };
  const callNames = recordCallNames(context.device);

  const { status } = await saveBackupFile(context, { limits });

  expect(status).toBe('tooLarge');
  expect(callNames).not.toContain('fileSystem.copyFile');
});

test('does not offer an archive that lacks a file', async () => {
  const { device } = context;
  device.onCall = callName => {
    if (callName === 'archive.packDirectory') {
      device.files.delete(listTemporaryPaths(device).at(-1));
    }
  };

  await expect(saveBackupFile(context)).rejects.toThrow('expectedByteCount');

  expect(device.savedDocuments).toEqual([]);
});

test.each([
  ['saved', '2027-01-08'],
  ['canceled', null],
])(
  'sets the last backup date of a %s file to %s',
  async (status, expectedDate) => {
    context.device.saveDocumentStatus = status;

    await saveBackupFile(context);

    expect(readSettings(context.services).lastBackupDate).toBe(expectedDate);
  },
);

test('leaves no temporary file', async () => {
  await saveBackupFile(context);

  expect(listTemporaryPaths(context.device)).toEqual([]);
});

test.each([
  'database.read',
  'fileSystem.findFileSize',
  'fileSystem.writeFile',
  'fileSystem.copyFile',
  'archive.packDirectory',
  'documentPicker.saveDocument',
])('rejects and leaves no trace if %s fails', async callName => {
  context.device.failingCalls = [callName];

  await expect(saveBackupFile(context)).rejects.toThrow(callName);

  expect(readSettings(context.services).lastBackupDate).toBeNull();
  expect(listTemporaryPaths(context.device)).toEqual([]);
});

test.each(['fileSystem.deleteFile', 'settingsStorage.write'])(
  'reports a saved file as saved if %s fails',
  async callName => {
    context.device.failingCalls = [callName];

    expect((await saveBackupFile(context)).status).toBe('saved');
  },
);

test('refuses another write while it runs', async () => {
  context.device.pendingCalls = ['archive.packDirectory'];
  saveBackupFile(context);

  const write = context.store.dispatch(
    deleteRecord('people', SCENARIO.records.people[0].id),
  );

  await expect(write).rejects.toThrow('saveBackup');
});
