import { SINGLE_CHOICE_ANSWER } from '../common/answers';
import RecallBoard from './RecallBoard';
import {
  createRecallTurns,
  listRecallOutcomes,
  rescheduleTurns,
  scoreTurn,
} from './rules';

const createFeedbackPrompt = ({ turn: { correctChoice }, answer }) => {
  const missTitle =
    answer === null ? 'The answer is:' : 'Good try. The answer is:';
  return {
    title: answer === correctChoice ? "That's right" : missTitle,
    detail: correctChoice,
    announcement: correctChoice,
  };
};

/**
 * Completes the definition of a game built from saved records. `Cue` shows the
 * record in question, and `createQuestionPrompt(record)` asks about it.
 */
export const createRecallGame = ({
  subject,
  Cue,
  createQuestionPrompt,
  ...definition
}) => ({
  ...definition,
  Board: boardProps => (
    <RecallBoard
      {...boardProps}
      cue={<Cue record={boardProps.turn.record} />}
    />
  ),
  createTurns: setup => createRecallTurns(subject, setup),
  ...SINGLE_CHOICE_ANSWER,
  // Submits the empty answer, which counts as a miss.
  submitButton: { label: 'Show me', variant: 'tinted' },
  scoreTurn,
  rescheduleTurns,
  listRecallOutcomes,
  prompts: {
    answering: ({ turn }) => createQuestionPrompt(turn.record),
    feedback: createFeedbackPrompt,
  },
});
