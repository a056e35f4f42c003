import {
  buildEmergencyContact,
  buildMedication,
  buildNote,
  buildObjectPlace,
  buildPerson,
  buildRoutineItem,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { storeDraft } from './drafts';
import { findSaveConflicts, endEditing } from './editing';
import { importPhoto } from './importPhoto';
import { deleteRecord, saveRecord } from './records';

describe('findSaveConflicts', () => {
  const findDuplicate = async (table, records, record, storedRecord = null) => {
    const { store } = await createTestStore({ records: { [table]: records } });
    const result = await store.dispatch(
      findSaveConflicts({ table, record, storedRecord }),
    );
    return result.duplicate;
  };

  test.each([
    ['people', buildPerson, 'name'],
    ['objectPlaces', buildObjectPlace, 'item'],
    ['emergencyContacts', buildEmergencyContact, 'name'],
    ['routineItems', buildRoutineItem, 'label'],
  ])(
    'finds a name in %s without case or extra spaces',
    async (table, buildRecord, nameField) => {
      const records = ['Other', 'Émile Roy'].map(name =>
        buildRecord({ [nameField]: name }),
      );

      expect(
        await findDuplicate(table, records, { [nameField]: 'émile  ROY' }),
      ).toEqual(records[1]);
    },
  );

  test('finds the name that a record is renamed to', async () => {
    const [anna, rosa] = [buildPerson(), buildPerson({ name: 'Rosa' })];

    expect(
      await findDuplicate('people', [anna, rosa], { name: 'Rosa' }, anna),
    ).toEqual(rosa);
  });

  test('ignores a duplicate name that an edit keeps', async () => {
    const people = [buildPerson(), buildPerson()];

    expect(
      await findDuplicate('people', people, people[1], people[1]),
    ).toBeNull();
  });

  test.each([
    [
      'a deleted routine item',
      'routineItems',
      buildRoutineItem({ active: false }),
    ],
    ['a note', 'notes', buildNote()],
  ])('ignores the name of %s', async (_, table, record) => {
    expect(await findDuplicate(table, [record], record)).toBeNull();
  });
});

describe.each([
  ['people', buildPerson],
  ['objectPlaces', buildObjectPlace],
  ['medications', buildMedication],
  ['emergencyContacts', buildEmergencyContact],
])('endEditing in %s', (table, buildRecord) => {
  const record = buildRecord({ photoUri: 'edited.jpg' });

  /** Imports a photo, calls `finishEdit` and resolves the photos that remain. */
  const editPhoto = async finishEdit => {
    const { services, store } = await createTestStore({
      records: { [table]: [record, buildRecord({ photoUri: 'other.jpg' })] },
      photos: { 'edited.jpg': 'AA==', 'other.jpg': 'AA==' },
    });
    const { photoUri } = await store.dispatch(importPhoto('library'));
    store.dispatch(
      storeDraft({ table, routeParams: {}, values: { photoUri } }),
    );
    await finishEdit?.(store, photoUri);
    await store.dispatch(endEditing(table));
    const names = await services.fileSystem.listPhotoNames();
    return names.map(name => (name === photoUri ? 'imported.jpg' : name));
  };

  test('deletes the replaced photo after a save', async () => {
    const photoNames = await editPhoto((store, photoUri) =>
      store.dispatch(saveRecord(table, { id: record.id, photoUri })),
    );

    expect(photoNames).toEqual(['other.jpg', 'imported.jpg']);
  });

  test('deletes both photos after a delete', async () => {
    const photoNames = await editPhoto(store =>
      store.dispatch(deleteRecord(table, record.id)),
    );

    expect(photoNames).toEqual(['other.jpg']);
  });

  test('deletes the imported photo after a discard', async () => {
    expect(await editPhoto()).toEqual(['edited.jpg', 'other.jpg']);
  });
});
