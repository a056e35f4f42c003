import { buildAppointment, getRelativeDate } from '../records';
import {
  createText,
  listPastDates,
  padRecords,
  scaleCount,
} from './generators';

const APPOINTMENTS = [
  ['Eye check', 4, '10:30', 'Riverside Clinic'],
  ['Haircut', 13, '14:00', 'Maple Street Salon'],
  ['Dentist', -24, '09:15', 'Oak Dental'],
];

const buildWeeklyVisits = () =>
  [-7, 0, 7, 14].map(dayOffset =>
    buildAppointment({
      title: 'Physical therapy',
      startsAt: `${getRelativeDate(dayOffset)}T15:30`,
      notes: dayOffset === 0 ? 'Rosa picks you up at 3:00.' : '',
      seriesId: 'physical-therapy',
    }),
  );

export const buildSample = () => ({
  appointments: [
    ...APPOINTMENTS.map(([title, dayOffset, time, place]) =>
      buildAppointment({
        title,
        startsAt: `${getRelativeDate(dayOffset)}T${time}`,
        place,
      }),
    ),
    ...buildWeeklyVisits(),
  ],
});

export const buildLongest = () => ({
  appointments: [
    buildAppointment({
      title: createText(80),
      place: createText(120),
      notes: createText(5000),
    }),
  ],
});

export const buildHeavyUse = dayCount => {
  const dates = listPastDates(dayCount);
  return {
    appointments: padRecords(
      buildSample().appointments,
      scaleCount(1000, dayCount),
      index =>
        buildAppointment({
          title: `Checkup ${index}`,
          startsAt: `${dates[(index * 3) % dayCount]}T11:00`,
          place: 'Riverside Clinic',
        }),
    ),
  };
};
