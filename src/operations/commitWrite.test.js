import { createTestStore } from '../../test/createTestServices';
import { selectDataVersion } from '../store/dataVersionSlice';
import { commitWrite, runExclusively } from './commitWrite';

test('a write makes the queries reload', async () => {
  const { store } = await createTestStore();

  await store.dispatch(commitWrite(jest.fn()));

  expect(selectDataVersion(store.getState())).toBe(1);
});

test.each([
  ['a write', commitWrite],
  ['another one', thunk => runExclusively('saveBackup', thunk)],
])('an exclusive operation refuses %s', async (_, createThunk) => {
  const { store } = await createTestStore();
  const callback = jest.fn();
  store.dispatch(runExclusively('deleteAllData', () => new Promise(() => {})));

  await expect(store.dispatch(createThunk(callback))).rejects.toThrow(
    'operationName=deleteAllData',
  );
  expect(callback).not.toHaveBeenCalled();
});

test('writes are possible again after an exclusive operation fails', async () => {
  const { store } = await createTestStore();
  const failingThunk = () => Promise.reject(new Error('Disk full'));
  await expect(
    store.dispatch(runExclusively('saveBackup', failingThunk)),
  ).rejects.toThrow('Disk full');

  expect(await store.dispatch(commitWrite(() => 'written'))).toBe('written');
});
