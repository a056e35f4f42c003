import { listNearestAppointments } from '../database/appointments';
import { hasSessionResult } from '../database/gameResults';
import { loadGameStatuses } from './games';
import { loadChecklist } from './routine';
import { loadStreak } from './streak';

/** Loads all of Today at once, so that its sections appear together. */
export const loadToday = async (transaction, currentDate) => ({
  streak: await loadStreak(transaction, currentDate),
  isSessionDone: await hasSessionResult(transaction, currentDate),
  gameStatuses: await loadGameStatuses(transaction),
  appointments: await listNearestAppointments(transaction, currentDate),
  checklist: await loadChecklist(transaction, currentDate),
});
