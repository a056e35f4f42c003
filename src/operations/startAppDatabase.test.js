import { recordCallNames } from '../../test/backupData';
import { createTestStore } from '../../test/createTestServices';
import { MIGRATIONS } from '../database/migrations';
import { startApp } from './startApp';

test("creates the database's directory before it opens the database", async () => {
  const expectedNames = ['fileSystem.prepareDirectories', 'database.open'];
  const { device, store } = await createTestStore();
  const callNames = recordCallNames(device);

  await store.dispatch(startApp());

  expect(callNames.filter(name => expectedNames.includes(name))).toEqual(
    expectedNames,
  );
});

test('refuses a database of the next schema version', async () => {
  const { store } = await createTestStore({
    schemaVersion: MIGRATIONS.length + 1,
  });

  expect(await store.dispatch(startApp())).toBe('newerSchema');
});
