import { buildAppointment } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { deleteLaterVisits, listNearestAppointments } from './appointments';

test('deleteLaterVisits keeps the later visits of every other series', async () => {
  const appointments = ['a', 'b', 'c'].flatMap(seriesId =>
    ['2027-01-11T10:00', '2027-01-18T10:00'].map((startsAt, index) =>
      buildAppointment({ id: `${seriesId}${index + 1}`, seriesId, startsAt }),
    ),
  );
  const { runQuery, readTables } = await createTestStore({
    records: { appointments },
  });

  await runQuery(deleteLaterVisits, { id: 'b1' });

  const remainingIds = (await readTables()).appointments.map(({ id }) => id);
  expect(remainingIds).toEqual(['a1', 'a2', 'b1', 'c1', 'c2']);
});

test('listNearestAppointments counts 11:59 PM as part of the end date', async () => {
  const times = ['2027-01-09T23:59', '2027-01-10T00:00', '2027-01-11T10:00'];
  const { runQuery } = await createTestStore({
    records: {
      appointments: times.map(startsAt => buildAppointment({ startsAt })),
    },
  });

  const appointments = await runQuery(listNearestAppointments, {
    startDate: '2027-01-08',
    endDate: '2027-01-09',
  });

  expect(appointments.map(({ startsAt }) => startsAt)).toEqual([
    '2027-01-09T23:59',
    '2027-01-10T00:00',
  ]);
});
