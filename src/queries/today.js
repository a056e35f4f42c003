import { listNearestAppointments } from '../database/appointments';
import { hasCompletedSession } from '../database/sessions';
import { loadDoseRecords } from './doses';
import { loadGameStatuses } from './games';
import { loadPlayHistory } from './playHistory';
import { loadRoutine } from './routine';

/** Loads all of Today at once, so that its sections appear together. */
export const loadToday = async (transaction, { currentDate }) => ({
  ...(await loadPlayHistory(transaction, { currentDate })),
  isSessionDone: await hasCompletedSession(transaction, { date: currentDate }),
  gameStatuses: await loadGameStatuses(transaction),
  appointments: await listNearestAppointments(transaction, currentDate),
  doseRecords: await loadDoseRecords(transaction, { currentDate }),
  routine: await loadRoutine(transaction, { currentDate }),
});
