import { buildNote, buildPerson } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { DEFAULT_SETTINGS } from '../constants/settings';
import { createStore } from '../store/createStore';
import { selectSettings } from '../store/settingsSlice';
import { deleteAllData } from './deleteAllData';
import { saveRecord } from './records';
import { syncReminder } from './reminder';
import { saveBackup } from './saveBackup';
import { startSession } from './session';
import { readSettings } from './settings';
import { startApp } from './startApp';

const EMPTY_STATE = {
  records: [],
  filePaths: [],
  draftText: undefined,
  settingsText: undefined,
  reminder: null,
};

const createUsedStore = async () => {
  const context = await createTestStore({
    records: {
      people: [buildPerson({ photoUri: 'rosa.jpg' })],
      notes: [buildNote()],
    },
    photos: { 'rosa.jpg': 'AAAA', 'draft.jpg': 'AAAA' },
    settings: { reminderEnabled: true, textScale: 1.6 },
    device: {
      hasNotificationPermission: true,
      draftText: JSON.stringify({
        table: 'people',
        routeParams: {},
        values: { photoUri: 'draft.jpg' },
      }),
    },
  });
  context.device.files.set('/temporary/summary.pdf', [1]);
  await context.store.dispatch(syncReminder());
  return context;
};

const readState = async ({ device, readTables }) => ({
  records: Object.values(await readTables()).flat(),
  filePaths: [...device.files.keys()],
  draftText: device.draftText,
  settingsText: device.settingsText,
  reminder: device.reminder,
});

/** Starts a deletion and leaves it waiting for `callName`. */
const startStalledDeletion = async ({ device, store }, callName) => {
  device.pendingCalls = [callName];
  const statusPromise = store.dispatch(deleteAllData());
  await jest.advanceTimersByTimeAsync(0);
  device.pendingCalls = [];
  return { statusPromise };
};

/** Runs the operations of a launch on a new store. */
const relaunchStore = async ({ services }) => {
  const store = createStore(services, readSettings(services));
  const status = await store.dispatch(startApp());
  await store.dispatch(syncReminder());
  await jest.advanceTimersByTimeAsync(0);
  return status;
};

test('removes records, photos, drafts, temporary files, settings and the reminder', async () => {
  const context = await createUsedStore();

  await context.store.dispatch(deleteAllData());

  expect(await readState(context)).toEqual(EMPTY_STATE);
  expect(selectSettings(context.store.getState())).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['a backup', () => saveBackup({})],
  ['a session', () => startSession(7)],
])('refuses %s while it runs', async (_, createThunk) => {
  const context = await createUsedStore();
  await startStalledDeletion(context, 'fileSystem.deleteFile');

  await expect(context.store.dispatch(createThunk())).rejects.toThrow(
    'operationName=deleteAllData',
  );
});

test('a return to the foreground while it runs leaves no reminder', async () => {
  const context = await createUsedStore();
  await startStalledDeletion(context, 'fileSystem.deleteFile');

  await context.store.dispatch(syncReminder());

  expect(context.device.reminder).toBeNull();
});

describe('after an interruption', () => {
  const interruptBeforeFirstWrite = async () => {
    const context = await createUsedStore();
    jest
      .spyOn(context.services.database, 'transaction')
      .mockReturnValueOnce(new Promise(() => {}));
    context.store.dispatch(deleteAllData());
    return context;
  };

  test('before the records are deleted, the next launch finishes', async () => {
    const context = await interruptBeforeFirstWrite();

    await relaunchStore(context);

    expect(await readState(context)).toEqual(EMPTY_STATE);
  });

  test('while the files are deleted, the next launch finishes', async () => {
    const context = await createUsedStore();
    await startStalledDeletion(context, 'fileSystem.deleteFile');

    await relaunchStore(context);

    expect(await readState(context)).toEqual(EMPTY_STATE);
  });

  test.each(['database.write', 'settingsStorage.clear'])(
    'the app does not open while %s fails',
    async callName => {
      const context = await interruptBeforeFirstWrite();
      context.device.failingCalls = [callName];

      expect(await relaunchStore(context)).toBe('deletionFailed');
    },
  );
});

test.each([
  'settingsStorage.write',
  'database.write',
  'draftStorage.clear',
  'fileSystem.deleteFile',
  'notifications.cancelReminder',
  'settingsStorage.clear',
])(
  'after %s fails, the next launch keeps a note that was saved since',
  async callName => {
    const context = await createUsedStore();
    const { device, readTables, store } = context;
    device.failingCalls = [callName];
    expect(await store.dispatch(deleteAllData())).toBe('failed');
    device.failingCalls = [];
    const id = await store.dispatch(
      saveRecord('notes', { title: 'Gate code', body: '' }),
    );

    await relaunchStore(context);

    expect((await readTables()).notes.map(note => note.id)).toContain(id);
  },
);

test.each([
  ['failed', []],
  ['pending', ['settingsStorage.write']],
])(
  'resolves %j a minute after a file call stalls, with %j failing',
  async (expectedStatus, failingCalls) => {
    const context = await createUsedStore();
    context.services.logger.logError = jest.fn();
    const { statusPromise } = await startStalledDeletion(
      context,
      'fileSystem.deleteFile',
    );
    context.device.failingCalls = failingCalls;

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await statusPromise).toBe(expectedStatus);
  },
);
