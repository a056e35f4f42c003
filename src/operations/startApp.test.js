import { buildPerson, buildSession } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { startApp } from './startApp';

const runStartup = async options => {
  const context = await createTestStore(options);
  context.device.files.set('/temporary/summary.pdf', [1]);
  const status = await context.store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, status };
};

test('removes temporary files and the photos that no record uses', async () => {
  const { device } = await runStartup({
    records: { people: [buildPerson({ photoUri: 'used.jpg' })] },
    photos: { 'used.jpg': 'AAAA', 'unused.jpg': 'AAAA' },
  });

  expect([...device.files.keys()]).toEqual(['/documents/photos/used.jpg']);
});

test('leaves no session open', async () => {
  const { readTables } = await runStartup({
    records: { sessions: [buildSession({ endedAt: null })] },
  });

  const { sessions } = await readTables();
  expect(sessions.filter(session => session.endedAt === null)).toEqual([]);
});

describe.each([
  'fileSystem.listTemporaryEntries',
  'fileSystem.listPhotoNames',
  'fileSystem.deleteFile',
])('if %s', callName => {
  test.each([
    ['never settles', 'pendingCalls'],
    ['fails', 'failingCalls'],
  ])('%s, the app opens', async (_, deviceKey) => {
    const { status } = await runStartup({
      device: { [deviceKey]: [callName] },
    });

    expect(status).toBe('ready');
  });
});

test('keeps the records if the settings cannot be read', async () => {
  const { readTables, status } = await runStartup({
    records: { people: [buildPerson()] },
    device: { failingCalls: ['settingsStorage.read'] },
  });

  expect(status).toBe('ready');
  expect((await readTables()).people).toHaveLength(1);
});
