import { buildNote, buildRoutineItem } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { listRecords } from '../database/records';
import { deleteRecord, moveRecord, saveRecord } from './records';

const NOTES = [buildNote(), buildNote({ title: 'Television' })];
const ITEMS = ['A', 'B', 'C', 'D'].map((label, order) =>
  buildRoutineItem({ label, order }),
);

const createContext = async () => {
  const context = await createTestStore({
    records: { notes: NOTES, routineItems: ITEMS },
  });
  const readLabels = async () => {
    const items = await context.runQuery(listRecords, {
      table: 'routineItems',
    });
    return items.map(item => item.label).join('');
  };
  return { ...context, readLabels };
};

test('stores text that looks like SQL in its record only', async () => {
  const { readTables, store } = await createContext();
  const body = '\'); DROP TABLE notes; -- "?1"';

  await store.dispatch(saveRecord('notes', { id: NOTES[0].id, body }));

  expect((await readTables()).notes).toMatchObject([{ body }, NOTES[1]]);
});

test('refuses to save a record that no longer exists', async () => {
  const { store } = await createContext();

  await expect(
    store.dispatch(saveRecord('notes', { id: 'missing', body: '' })),
  ).rejects.toThrow('id=missing');
});

test('deletes one record', async () => {
  const { readTables, store } = await createContext();

  await store.dispatch(deleteRecord('notes', NOTES[0].id));

  expect((await readTables()).notes).toEqual([NOTES[1]]);
});

test('hides a deleted routine item and keeps its row', async () => {
  const { readLabels, readTables, store } = await createContext();

  await store.dispatch(deleteRecord('routineItems', ITEMS[1].id));

  expect(await readLabels()).toBe('ACD');
  expect((await readTables()).routineItems).toHaveLength(4);
});

test('appends a new record to the order', async () => {
  const { readTables, store } = await createContext();

  await store.dispatch(
    saveRecord('routineItems', { label: 'E', category: 'other' }),
  );

  expect((await readTables()).routineItems).toContainEqual(
    expect.objectContaining({ label: 'E', order: 4 }),
  );
});

test('applies two overlapping moves in order', async () => {
  const { device, readLabels, store } = await createContext();
  device.callDelayMs = 300;

  store.dispatch(moveRecord('routineItems', ITEMS[1].id, -1));
  await jest.advanceTimersByTimeAsync(400);
  store.dispatch(moveRecord('routineItems', ITEMS[2].id, -1));
  await jest.runAllTimersAsync();

  device.callDelayMs = 0;
  expect(await readLabels()).toBe('BCAD');
});

test.each([
  ['the first record up', ITEMS[0].id, -1],
  ['the last record down', ITEMS[3].id, 1],
  ['a record that no longer exists', 'missing', 1],
])('does not move %s', async (_, id, indexOffset) => {
  const { readLabels, store } = await createContext();

  await store.dispatch(moveRecord('routineItems', id, indexOffset));

  expect(await readLabels()).toBe('ABCD');
});
