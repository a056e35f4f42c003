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
  'moving a contact': moveRecord('emergencyContacts', FIRST_CONTACT.id, 1),
});
