import {
  buildAppointment,
  buildMedication,
  buildNote,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { searchRecords } from '../domain/search/searchRecords';
import { loadSearchIndex } from './search';

/** Stores `records`, and resolves the status and the records that `query` finds. */
const searchStoredRecords = async (records, query) => {
  const { runQuery } = await createTestStore({ records });
  const searchIndex = await runQuery(loadSearchIndex, {
    currentDate: '2027-01-08',
  });
  const { status, matches } = searchRecords(
    searchIndex,
    query,
    '2027-01-08T09:41',
  );
  return { status, records: matches.map(match => match.record) };
};

test('"next month" finds the appointments of February in January', async () => {
  const appointments = ['2027-01-31', '2027-02-01', '2027-03-01'].map(date =>
    buildAppointment({ startsAt: `${date}T10:00` }),
  );

  const { records } = await searchStoredRecords({ appointments }, 'next month');

  expect(records).toEqual([appointments[1]]);
});

test('the soonest appointment precedes a note, even if only its notes match', async () => {
  const appointments = [
    buildAppointment({ startsAt: '2027-01-11T10:00', notes: 'At the dentist' }),
    buildAppointment({ startsAt: '2027-02-01T10:00', title: 'Dentist' }),
  ];
  const notes = [buildNote({ title: 'Questions for the dentist' })];

  const { records } = await searchStoredRecords(
    { appointments, notes },
    'dentist',
  );

  expect(records[0]).toEqual(appointments[0]);
});

test('a long drug name with two wrong letters is found as a near spelling', async () => {
  const medications = [buildMedication({ name: 'Metformin' })];

  expect(await searchStoredRecords({ medications }, 'medformen')).toEqual({
    status: 'similar',
    records: medications,
  });
});
