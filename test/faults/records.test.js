import { endEditing } from '../../src/operations/editing';
import { importPhoto } from '../../src/operations/importPhoto';
import {
  deleteRecord,
  moveRecord,
  saveRecord,
} from '../../src/operations/records';
import { describeWriteFaults } from './describeWriteFaults';
import {
  APPOINTMENT,
  FIRST_CONTACT,
  NOTE,
  OBJECT_PLACE,
  PERSON,
  TICKED_ITEM,
} from './scenario';

/** Follows `thunk` with the cleanup that closing the person editor starts. */
const addPhotoCleanup = thunk => async dispatch => {
  try {
    await dispatch(thunk);
  } finally {
    await dispatch(endEditing('people'));
  }
};

const replacePhoto = person => async dispatch => {
  const { photoUri } = await dispatch(importPhoto('library'));
  await dispatch(saveRecord('people', { ...person, photoUri }));
};

describe.each([
  ['people', PERSON, { name: 'Anna Li' }],
  ['objectPlaces', OBJECT_PLACE, { location: 'Desk' }],
  ['appointments', APPOINTMENT, { title: 'Lab' }],
  ['notes', NOTE, { body: 'Tuesday night' }],
  ['emergencyContacts', FIRST_CONTACT, { phone: '911' }],
  ['routineItems', TICKED_ITEM, { label: 'Row' }],
])('%s', (table, record, changes) => {
  describeWriteFaults({
    adding: saveRecord(table, { ...record, id: undefined }),
    editing: saveRecord(table, { ...record, ...changes }),
    deleting: deleteRecord(table, record.id),
  });
});

describeWriteFaults({
  'replacing a photo': addPhotoCleanup(replacePhoto(PERSON)),
  'removing a photo': addPhotoCleanup(
    saveRecord('people', { ...PERSON, photoUri: null }),
  ),
  'moving a contact': moveRecord('emergencyContacts', FIRST_CONTACT.id, 1),
});
