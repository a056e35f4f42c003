import { listNearestAppointments } from '../database/appointments';
import { listPeopleByBirthday } from '../database/birthdays';
import { hasCompletedSession } from '../database/sessions';
import { countSetupRecords } from '../database/setupCounts';
import { listBirthdaysOn } from '../domain/birthdays';
import { listUpcomingDates } from '../domain/upcomingEvents';
import { loadDoseRecords } from './doses';
import { loadGameStatuses } from './games';
import { loadPlayHistory } from './playHistory';
import { loadRoutine } from './routine';

const loadUpcomingRecords = async (transaction, { currentDate }) => {
  const dates = listUpcomingDates(currentDate);
  return {
    appointments: await listNearestAppointments(transaction, {
      startDate: dates[0],
      endDate: dates.at(-1),
    }),
    people: await listPeopleByBirthday(
      transaction,
      dates.flatMap(listBirthdaysOn),
    ),
  };
};

/** Loads all of Today at once, so that its sections appear together. */
export const loadToday = async (transaction, { currentDate }) => ({
  date: currentDate,
  ...(await loadPlayHistory(transaction, { currentDate })),
  isSessionDone: await hasCompletedSession(transaction, { date: currentDate }),
  gameStatuses: await loadGameStatuses(transaction),
  doseRecords: await loadDoseRecords(transaction, { currentDate }),
  upcomingRecords: await loadUpcomingRecords(transaction, { currentDate }),
  routine: await loadRoutine(transaction, { currentDate }),
  setupCounts: await countSetupRecords(transaction),
});
