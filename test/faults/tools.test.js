import { buildObjectPlace, buildPerson } from '../../dev/scenarios/records';
import { endEditing } from '../../src/operations/editing';
import { importPhoto } from '../../src/operations/importPhoto';
import { deleteRecord, saveRecord } from '../../src/operations/records';
import { describeWriteFaults } from './describeWriteFaults';

const ROSA = buildPerson({ name: 'Rosa', birthday: '03-14' });
const ANNA = buildPerson();
const KEYS = buildObjectPlace({ item: 'Keys', photoUri: 'keys.jpg' });
const GLASSES = buildObjectPlace();

/** Follows `thunk` with the cleanup that an editor runs after a write. */
const runInEditor = (table, thunk) => async dispatch => {
  await dispatch(thunk);
  await dispatch(endEditing(table));
};

const saveWithNewPhoto = (table, record) => async dispatch => {
  const { photoUri } = await dispatch(importPhoto('library'));
  await dispatch(
    runInEditor(table, saveRecord(table, { ...record, photoUri })),
  );
};

describeWriteFaults(
  {
    'adding a birthday and a photo': saveWithNewPhoto('people', {
      ...ANNA,
      birthday: '02-29',
    }),
    'removing a birthday': saveRecord('people', { ...ROSA, birthday: null }),
    "adding an object's photo": saveWithNewPhoto('objectPlaces', GLASSES),
    "replacing an object's photo": saveWithNewPhoto('objectPlaces', KEYS),
    "removing an object's photo": runInEditor(
      'objectPlaces',
      saveRecord('objectPlaces', { ...KEYS, photoUri: null }),
    ),
    'deleting an object with a photo': runInEditor(
      'objectPlaces',
      deleteRecord('objectPlaces', KEYS.id),
    ),
  },
  {
    scenario: {
      photos: { 'keys.jpg': 'AAAA' },
      records: { people: [ROSA, ANNA], objectPlaces: [KEYS, GLASSES] },
    },
  },
);
