import { buildAppointment } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { getDatePart } from '../utils/dates';
import { loadAppointments } from './appointments';

const loadWithDates = async dates => {
  const { runQuery } = await createTestStore({
    records: {
      appointments: dates.map(date =>
        buildAppointment({ startsAt: `${date}T00:00` }),
      ),
    },
  });
  return runQuery(loadAppointments, { currentDate: '2027-01-08', limit: 2 });
};

const listDates = appointments =>
  appointments.map(({ startsAt }) => getDatePart(startsAt));

test('groups by weeks that start on Sunday, and omits empty ones', async () => {
  const { weeks } = await loadWithDates([
    '2027-01-27',
    '2027-01-16',
    '2027-01-10',
    '2027-01-09',
    '2027-01-08',
    '2027-01-07',
  ]);

  expect(weeks.map(week => [week.title, listDates(week.appointments)])).toEqual(
    [
      ['This week', ['2027-01-08', '2027-01-09']],
      ['Next week', ['2027-01-10', '2027-01-16']],
      ['Week of January\u00A024', ['2027-01-27']],
    ],
  );
});

test('loads one page of the appointments before today, latest first', async () => {
  const { pastAppointments } = await loadWithDates([
    '2027-01-05',
    '2027-01-06',
    '2027-01-07',
    '2027-01-08',
  ]);

  expect(listDates(pastAppointments)).toEqual(['2027-01-07', '2027-01-06']);
});
