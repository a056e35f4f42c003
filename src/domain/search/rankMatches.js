import { isPastAppointment } from '../appointments';
import { isFinishedMedication } from '../schedule';

// Ranks a whole word in the preferred table's text above one in another's name.
const PREFERRED_TABLE_SCORE = 5;

const hasEnded = ({ table, record }, currentDateTime) =>
  (table === 'appointments' && isPastAppointment(record, currentDateTime)) ||
  (table === 'medications' && isFinishedMedication(record, currentDateTime));

/**
 * Upcoming appointments share their best score, so that the soonest is first.
 * The later ones lose a point, so that 52 visits do not precede a person.
 */
const scoreByDate = appointmentMatches => {
  const bestScore = Math.max(...appointmentMatches.map(({ score }) => score));
  return appointmentMatches.map((match, index) => ({
    ...match,
    score: index === 0 ? bestScore : bestScore - 1,
  }));
};

/** Orders `{ entry, index, score }` matches, with the ended ones last, and returns their entries. */
export const rankMatches = (matches, preferredTables, currentDateTime) => {
  const endedMatches = [];
  const appointmentMatches = [];
  const otherMatches = [];
  for (const match of matches) {
    if (hasEnded(match.entry, currentDateTime)) {
      endedMatches.push(match);
    } else if (match.entry.table === 'appointments') {
      appointmentMatches.push(match);
    } else if (preferredTables.includes(match.entry.table)) {
      otherMatches.push({
        ...match,
        score: match.score + PREFERRED_TABLE_SCORE,
      });
    } else {
      otherMatches.push(match);
    }
  }
  return [...scoreByDate(appointmentMatches), ...otherMatches]
    .sort(
      (first, second) =>
        second.score - first.score || first.index - second.index,
    )
    .concat(endedMatches.reverse())
    .map(({ entry }) => entry);
};
