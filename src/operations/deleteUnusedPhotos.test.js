import { createTestStore } from '../../test/createTestServices';
import { runExclusively } from './commitWrite';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';
import { storeDraft } from './drafts';
import { importPhoto } from './importPhoto';

const createContext = () =>
  createTestStore({ photos: { 'first.jpg': 'AA==', 'second.jpg': 'AA==' } });

test("keeps the draft's photo", async () => {
  const { services, store } = await createContext();
  const values = { photoUri: 'second.jpg' };
  store.dispatch(storeDraft({ table: 'people', routeParams: {}, values }));

  await store.dispatch(deleteUnusedPhotos());

  expect(await services.fileSystem.listPhotoNames()).toEqual(['second.jpg']);
});

test('keeps an imported photo that is not in a draft yet', async () => {
  const { services, store } = await createContext();
  const { photoUri } = await store.dispatch(importPhoto('camera'));

  await store.dispatch(deleteUnusedPhotos());

  expect(await services.fileSystem.listPhotoNames()).toEqual([photoUri]);
});

test('deletes nothing once a restore has begun', async () => {
  const { services, store } = await createContext();
  const cleanup = store.dispatch(deleteUnusedPhotos());

  await store.dispatch(runExclusively('restoreBackup', () => cleanup));

  expect(await services.fileSystem.listPhotoNames()).toHaveLength(2);
});

test('deletes photos for the exclusive operation that calls it', async () => {
  const { services, store } = await createContext();

  await store.dispatch(runExclusively('deleteAllData', deleteUnusedPhotos()));

  expect(await services.fileSystem.listPhotoNames()).toEqual([]);
});

test.each(['database.read', 'draftStorage.read'])(
  'deletes nothing if %s fails',
  async callName => {
    const { device, services, store } = await createContext();
    device.failingCalls = [callName];

    await expect(store.dispatch(deleteUnusedPhotos())).rejects.toThrow(
      callName,
    );

    expect(await services.fileSystem.listPhotoNames()).toHaveLength(2);
  },
);
