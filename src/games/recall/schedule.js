// Spaced retrieval within one game: after a study card, each gap between two
// turns of its record is longer than the gap before it.

export const MAX_QUESTIONS_PER_RECORD = 3;
export const STUDY_INDEX = -1;

const QUESTIONS_PER_KNOWN_RECORD = 2;

const createCursor = entry => ({
  entry,
  questionIndex: entry.needsStudy ? STUDY_INDEX : 0,
  questionCount: entry.needsStudy
    ? MAX_QUESTIONS_PER_RECORD
    : QUESTIONS_PER_KNOWN_RECORD,
  lastStepIndex: null,
  dueStepIndex: Infinity,
});

/** Prefers a studied record that is due, then one not yet shown, then a known one. */
const findNextCursor = (cursors, stepIndex) => {
  const dueCursors = cursors
    .filter(cursor => cursor.questionIndex < cursor.questionCount)
    .filter(cursor => cursor.dueStepIndex <= stepIndex)
    .sort((first, second) => first.questionIndex - second.questionIndex);
  return (
    dueCursors.find(cursor => cursor.entry.needsStudy) ??
    cursors.find(cursor => cursor.lastStepIndex === null) ??
    dueCursors[0]
  );
};

const calculateNextGap = ({ questionIndex, lastStepIndex }, stepIndex) => {
  if (lastStepIndex !== null) {
    return stepIndex - lastStepIndex + 1;
  }
  // Only a study card may be followed at once by a question about its record.
  return questionIndex === STUDY_INDEX ? 1 : 2;
};

/**
 * Orders the turns of `entries`, each with a `needsStudy` flag, and returns
 * `{ entry, questionIndex }` per turn. It ends when no question is due.
 */
export const scheduleSteps = entries => {
  // Known records come last, where they fill the longest gaps.
  const cursors = [
    ...entries.filter(entry => entry.needsStudy),
    ...entries.filter(entry => !entry.needsStudy),
  ].map(createCursor);
  const steps = [];

  let cursor = findNextCursor(cursors, 0);
  while (cursor) {
    const stepIndex = steps.length;
    steps.push({ entry: cursor.entry, questionIndex: cursor.questionIndex });
    cursor.dueStepIndex = stepIndex + calculateNextGap(cursor, stepIndex);
    cursor.lastStepIndex = stepIndex;
    cursor.questionIndex += 1;
    cursor = findNextCursor(cursors, steps.length);
  }
  return steps;
};
