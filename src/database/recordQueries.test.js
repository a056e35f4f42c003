import {
  buildEmergencyCard,
  buildNote,
  buildPerson,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { listPeopleByBirthday } from './birthdays';
import { listNotes } from './notes';
import { findRecord, findRecordByName } from './records';
import { countSetupRecords } from './setupCounts';

const queryRecords = async (records, query, parameters) => {
  const { runQuery } = await createTestStore({ records });
  return runQuery(query, parameters);
};

test('findRecord finds no other record under the id of a deleted one', async () => {
  const notes = [buildNote({ id: 'a' }), buildNote({ id: 'c' })];

  expect(
    await queryRecords({ notes }, findRecord, { table: 'notes', id: 'b' }),
  ).toBeNull();
});

test('findRecordByName finds the first of two records with one name', async () => {
  const people = [buildPerson({ name: 'Rosa' }), buildPerson({ name: 'Rosa' })];

  const person = await queryRecords({ people }, findRecordByName, {
    table: 'people',
    name: 'Rosa',
  });

  expect(person).toEqual(people[0]);
});

test('a page of notes has the most recently saved ones, newest first', async () => {
  const notes = [
    buildNote({ title: 'Second', updatedAt: '2027-01-02T12:00:00.000Z' }),
    buildNote({ title: 'Third', updatedAt: '2027-01-03T12:00:00.000Z' }),
    buildNote({ title: 'First', updatedAt: '2027-01-01T12:00:00.000Z' }),
  ];

  const page = await queryRecords({ notes }, listNotes, { limit: 2 });

  expect(page.map(note => note.title)).toEqual(['Third', 'Second']);
});

test('the people with a birthday are in name order, without case', async () => {
  const people = [
    buildPerson({ name: 'Tom', birthday: '01-08' }),
    buildPerson({ name: 'anna', birthday: '01-08' }),
    buildPerson({ name: 'Rosa', birthday: '08-01' }),
  ];

  const matches = await queryRecords({ people }, listPeopleByBirthday, [
    '01-08',
  ]);

  expect(matches.map(person => person.name)).toEqual(['anna', 'Tom']);
});

test.each(['address', 'allergies', 'conditions', 'doctor'])(
  'an emergency card with only its %s counts for the setup',
  async fieldName => {
    const emergencyCards = [
      buildEmergencyCard({ name: '', [fieldName]: 'Text' }),
    ];

    const counts = await queryRecords({ emergencyCards }, countSetupRecords);

    expect(counts.emergencyCards).toBe(1);
  },
);
