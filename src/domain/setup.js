import { MIN_RECORD_COUNT } from '../constants/games';

const REQUIRED_COUNTS = {
  emergencyContacts: 1,
  emergencyCards: 1,
  people: MIN_RECORD_COUNT,
  objectPlaces: MIN_RECORD_COUNT,
  backups: 1,
};

/** Returns `{ id, count, requiredCount, isDone }` for each of the five steps. */
export const listSetupSteps = (recordCounts, lastBackupDate) => {
  const counts = { ...recordCounts, backups: lastBackupDate ? 1 : 0 };

  return Object.entries(REQUIRED_COUNTS).map(([id, requiredCount]) => ({
    id,
    count: counts[id],
    requiredCount,
    isDone: counts[id] >= requiredCount,
  }));
};

export const countDoneSteps = steps => steps.filter(step => step.isDone).length;

export const formatSetupProgress = steps =>
  `${countDoneSteps(steps)} of ${steps.length} steps done`;
