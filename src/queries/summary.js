import { listTickedDates } from '../database/doseTicks';
import { listMedications } from '../database/medications';
import { isFinishedMedication } from '../domain/schedule';
import { groupTickedDates } from '../domain/tickedDates';
import { GAMES } from '../games/registry';
import { getDatePart } from '../utils/dates';
import { loadProgress } from './progress';

const loadCurrentMedications = async (
  transaction,
  { currentDateTime, dateWindow },
) => {
  const medications = await listMedications(transaction);
  const ticks = await listTickedDates(transaction, dateWindow);
  return medications
    .filter(medication => !isFinishedMedication(medication, currentDateTime))
    .map(medication => ({
      ...medication,
      tickGroups: groupTickedDates(medication, {
        ticks,
        medications,
        currentDateTime,
      }),
    }));
};

/** Loads the content of the PDF summary. An excluded part is `null`. */
export const loadSummary = async (
  transaction,
  { currentDateTime, includesMedications, includesIdentity },
) => {
  const { emergencyCard, ...progress } = await loadProgress(transaction, {
    currentDate: getDatePart(currentDateTime),
  });
  return {
    progress,
    gameNames: Object.fromEntries(
      progress.games.map(({ gameId }) => [gameId, GAMES[gameId].name]),
    ),
    identity: includesIdentity ? emergencyCard : null,
    medications: includesMedications
      ? await loadCurrentMedications(transaction, {
          currentDateTime,
          dateWindow: progress.dateWindow,
        })
      : null,
  };
};
