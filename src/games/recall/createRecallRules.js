import { shuffleItems } from '../../utils/random';
import { SINGLE_CHOICE_ANSWER } from '../common/answers';
import { selectChoices } from './choices';
import {
  MAX_QUESTIONS_PER_RECORD,
  scheduleSteps,
  STUDY_INDEX,
} from './schedule';
import { selectRecords } from './selectRecords';

const FOUR_CHOICE_LEVEL = 6;
const ROUND_COUNT = 4;

const createTurns = (recordAdapter, setup) => {
  const { level, records, random } = setup;
  const choiceCount = level < FOUR_CHOICE_LEVEL ? 3 : 4;
  const savedAnswers = [...new Set(records.map(recordAdapter.getAnswer))];
  const entries = selectRecords(recordAdapter.getAnswer, setup).map(entry => ({
    ...entry,
    choices: selectChoices(recordAdapter, entry.record, {
      records,
      savedAnswers,
      choiceCount,
      random,
    }),
  }));

  return scheduleSteps(entries).map(
    ({ entry, questionIndex }, index, steps) => ({
      roundIndex: Math.floor((index * ROUND_COUNT) / steps.length),
      record: entry.record,
      isStudy: questionIndex === STUDY_INDEX,
      isRepeat: questionIndex > 0,
      correctChoice: entry.choices[0],
      choices: shuffleItems(entry.choices, random),
    }),
  );
};

/** After a miss, inserts a repeat behind the next question. No turn is removed. */
const rescheduleTurns = (remainingTurns, history) => {
  const {
    turn,
    marks: [isCorrect],
  } = history.at(-1);
  const questionCount = [
    ...history.map(entry => entry.turn),
    ...remainingTurns,
  ].filter(({ record }) => record === turn.record).length;
  const repeatIndex = remainingTurns.findIndex(({ isStudy }) => !isStudy) + 1;
  if (
    isCorrect ||
    questionCount === MAX_QUESTIONS_PER_RECORD ||
    remainingTurns.length === 0 ||
    remainingTurns[repeatIndex]?.record === turn.record
  ) {
    return remainingTurns;
  }

  // The choices rotate, so that the position does not reveal the answer.
  const [firstChoice, ...otherChoices] = turn.choices;
  return [
    ...remainingTurns.slice(0, repeatIndex),
    {
      ...turn,
      roundIndex: remainingTurns[repeatIndex - 1].roundIndex,
      isRepeat: true,
      choices: [...otherChoices, firstChoice],
    },
    ...remainingTurns.slice(repeatIndex),
  ];
};

const listRecallOutcomes = history => {
  const outcomesById = new Map();
  for (const {
    turn,
    marks: [isCorrect],
  } of history) {
    const { id } = turn.record;
    outcomesById.set(id, {
      id,
      wasMissed: !isCorrect || Boolean(outcomesById.get(id)?.wasMissed),
      lastAskedAnswer: turn.correctChoice,
    });
  }
  return [...outcomesById.values()];
};

/**
 * Returns the rules of a game about saved records. `recordAdapter` has:
 * - `getAnswer(record)`: the text that answers the question about `record`.
 * - `createCueMatcher(record)`: a predicate for the records that the question
 *   could be about.
 * - `areAnswersSimilar(answer, otherAnswer)`: whether `otherAnswer` could be
 *   true whenever `answer` is.
 * - `builtInRecords`: the distractors used when too few saved ones are fair.
 */
export const createRecallRules = recordAdapter => ({
  createTurns: setup => createTurns(recordAdapter, setup),
  ...SINGLE_CHOICE_ANSWER,
  // Submits the empty answer, which counts as a miss.
  submitButton: { label: 'Show me', variant: 'outlined' },
  markTurn: ({ correctChoice }, answer) => [answer === correctChoice],
  rescheduleTurns,
  listRecallOutcomes,
});
