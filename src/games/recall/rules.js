// The rules that Faces & Names and Object Recall share. A `subject` describes
// one of the two:
// - `getAnswer(record)` returns the text that answers the record's question.
// - `getCue(record)` returns what the question shows, in a comparable form.
// - `areCuesSimilar(first, second)` tells whether one question fits both.
// - `paddingRecords` supply distractors when the saved records have too few.
import { isAllCorrect, scoreChoice } from '../../domain/scoring';
import { compareTimestamps } from '../../utils/dates';
import { shuffleItems } from '../../utils/random';
import { createChoiceSelector } from './choices';

const MAX_QUESTION_COUNT = 12;
const QUESTIONS_PER_RECORD = 3;
const FOUR_CHOICE_LEVEL = 6;
const REPEAT_DISTANCE = 2;

/** Takes the records missed in their last game, then the least recently asked. */
const selectPool = (records, level, random) =>
  shuffleItems(records, random)
    .sort(
      (first, second) =>
        Number(second.wasMissed) - Number(first.wasMissed) ||
        compareTimestamps(first.lastAskedAt, second.lastAskedAt),
    )
    .slice(0, 2 + level);

const orderQuestions = (pool, random) => {
  const questionCount = Math.min(
    MAX_QUESTION_COUNT,
    QUESTIONS_PER_RECORD * pool.length,
  );
  const orderedRecords = [];
  while (orderedRecords.length < questionCount) {
    const batch = shuffleItems(pool, random);
    if (batch[0] === orderedRecords.at(-1)) {
      batch.reverse();
    }
    orderedRecords.push(...batch);
  }
  return orderedRecords.slice(0, questionCount);
};

/** Each question is one round. */
export const createRecallTurns = (subject, { level, records, random }) => {
  const choiceCount = level < FOUR_CHOICE_LEVEL ? 3 : 4;
  const selectChoices = createChoiceSelector(subject, {
    records,
    choiceCount,
    random,
  });
  const questions = selectPool(records, level, random).map(record => ({
    record,
    correctChoice: subject.getAnswer(record),
    choices: selectChoices(record),
  }));
  return orderQuestions(questions, random).map((question, roundIndex) => ({
    ...question,
    roundIndex,
    choices: shuffleItems(question.choices, random),
  }));
};

export const scoreTurn = ({ correctChoice }, answer) =>
  scoreChoice(correctChoice, answer);

/** After a miss, asks the record again two questions later and drops the last question. */
export const rescheduleTurns = (turns, turnIndex, score) => {
  const turn = turns[turnIndex];
  const repeatIndex = turnIndex + REPEAT_DISTANCE;
  if (
    isAllCorrect(score) ||
    repeatIndex >= turns.length ||
    turns[repeatIndex].record === turn.record
  ) {
    return turns;
  }
  // The choices rotate, so that the position does not give the answer away.
  const [firstChoice, ...otherChoices] = turn.choices;
  const repeatedTurn = { ...turn, choices: [...otherChoices, firstChoice] };
  return [
    ...turns.slice(0, repeatIndex),
    repeatedTurn,
    ...turns.slice(repeatIndex, -1),
  ].map((nextTurn, roundIndex) => ({
    ...nextTurn,
    roundIndex,
  }));
};

/** Returns `{ id, wasMissed }` for each record that was asked. */
export const listRecallOutcomes = (turns, scores) => {
  const askedIds = turns.map(turn => turn.record.id);
  const missedIds = askedIds.filter((_, index) => !isAllCorrect(scores[index]));
  return [...new Set(askedIds)].map(id => ({
    id,
    wasMissed: missedIds.includes(id),
  }));
};
