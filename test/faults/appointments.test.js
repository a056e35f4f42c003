import { buildAppointment } from '../../dev/scenarios/records';
import {
  deleteRemainingVisits,
  saveAppointment,
} from '../../src/operations/appointments';
import { describeWriteFaults } from './describeWriteFaults';

const appointments = ['2027-01-11T10:00', '2027-01-18T10:00'].map(startsAt =>
  buildAppointment({ startsAt, seriesId: 'series' }),
);

describeWriteFaults(
  {
    'saving a series': saveAppointment({
      title: 'Therapy',
      startsAt: '2027-01-12T15:30',
      place: '',
      notes: '',
      recurrence: 'weekly',
      visitCount: 3,
    }),
    'deleting the remaining visits': deleteRemainingVisits(appointments[0].id),
  },
  { scenario: { records: { appointments } } },
);
