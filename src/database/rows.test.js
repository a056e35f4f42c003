import fc from 'fast-check';
import {
  buildAppointment,
  buildGameResult,
  buildPerson,
  buildRoutineTick,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { RECORD_TYPES } from '../domain/records';
import { parseFormValues } from '../domain/records/formValues';
import { findRecord, saveRecordRow } from './records';
import { generateId, insertRows } from './rows';

test('generates a version 4 UUID', async () => {
  const { runQuery } = await createTestStore();

  expect(await runQuery(generateId)).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

test('an update changes updatedAt and keeps createdAt', async () => {
  const person = buildPerson();
  const { runQuery } = await createTestStore({ records: { people: [person] } });

  await runQuery(saveRecordRow, 'people', person);

  expect(
    await runQuery(findRecord, { table: 'people', id: person.id }),
  ).toEqual({
    ...person,
    updatedAt: '2027-01-08T14:41:00.000Z',
  });
});

test('an update of a missing row fails', async () => {
  const { runQuery } = await createTestStore();

  await expect(
    runQuery(saveRecordRow, 'people', buildPerson()),
  ).rejects.toThrow('has no row');
});

test('writing a key that is not a column fails', async () => {
  const { runQuery } = await createTestStore();

  await expect(
    runQuery(insertRows, 'people', [buildPerson({ nickname: 'Annie' })]),
  ).rejects.toThrow('key=nickname is not a column of table=people');
});

test.each([
  ['an empty name', 'people', buildPerson({ name: '' })],
  ['a photo path', 'people', buildPerson({ photoUri: '../a.jpg' })],
  ['an accuracy over 1', 'gameResults', buildGameResult({ accuracy: 1.1 })],
  [
    'a malformed start time',
    'appointments',
    buildAppointment({ startsAt: 'Tuesday' }),
  ],
  [
    'a tick without its item',
    'routineTicks',
    buildRoutineTick({ itemId: 'missing' }),
  ],
])('the schema refuses %s', async (_, table, record) => {
  const { runQuery } = await createTestStore();

  await expect(runQuery(insertRows, table, [record])).rejects.toThrow(
    'constraint failed',
  );
});

test('any text that a field rule accepts is stored unchanged', async () => {
  const { runQuery } = await createTestStore();

  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary', maxLength: 45, size: 'max' }),
      async item => {
        const { record, errors } = parseFormValues(
          RECORD_TYPES.objectPlaces.fields,
          { photoUri: null, item, location: 'Desk' },
        );
        fc.pre(!errors.item);

        const id = await runQuery(saveRecordRow, 'objectPlaces', record);

        expect(
          await runQuery(findRecord, { table: 'objectPlaces', id }),
        ).toMatchObject(record);
      },
    ),
  );
});
