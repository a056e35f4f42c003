import { buildNote } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { claimDraft, storeDraft } from './drafts';

const NOTE = buildNote();
const DRAFT = { table: 'notes', routeParams: {}, values: { title: 'Rec' } };

const createContext = draftText =>
  createTestStore({ records: { notes: [NOTE] }, device: { draftText } });

test.each([
  ['a new record', DRAFT],
  ['a stored record', { ...DRAFT, routeParams: { id: NOTE.id } }],
])('returns the draft of %s', async (_, draft) => {
  const { store } = await createContext();

  store.dispatch(storeDraft(draft));

  expect(await store.dispatch(claimDraft())).toEqual(draft);
});

test.each([
  ['is cut off', '{"table":"no'],
  ['is null', 'null'],
  ['has no editor', JSON.stringify({ ...DRAFT, table: 'sessions' })],
  ['has no values', JSON.stringify({ ...DRAFT, values: null })],
  ['has no route', JSON.stringify({ ...DRAFT, routeParams: undefined })],
  ['lost its record', JSON.stringify({ ...DRAFT, routeParams: { id: 'x' } })],
])('deletes a draft that %s', async (_, draftText) => {
  const { device, store } = await createContext(draftText);

  expect(await store.dispatch(claimDraft())).toBeNull();
  expect(device.draftText).toBeUndefined();
});

test('does not return a draft again if its editor never opened', async () => {
  const { store } = await createContext(JSON.stringify(DRAFT));

  await store.dispatch(claimDraft());

  expect(await store.dispatch(claimDraft())).toBeNull();
});

test('a failure to store a draft does not interrupt typing', async () => {
  const { device, store } = await createContext();
  device.failingCalls = ['draftStorage.write'];

  expect(() => store.dispatch(storeDraft(DRAFT))).not.toThrow();
});
