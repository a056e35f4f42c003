import Abacus from 'fluentui-emoji/icons/flat/abacus.svg';
import Cover from '../../../assets/images/games/number-sequence.svg';
import { createFeedbackPrompt } from '../common/prompts';
import NumberSequenceBoard from './NumberSequenceBoard';
import NumberSequenceMiniature from './NumberSequenceMiniature';
import { applyInput, createTurns, getShowingPlan, scoreTurn } from './rules';

export default {
  name: 'Number Sequence',
  color: '#4A2F85',
  Cover,
  picture: Abacus,
  accent: 'violet',
  instructions: [
    'Watch the numbers appear.',
    'Enter them in the same order.',
    'Tap Done when you finish.',
  ],
  Miniature: NumberSequenceMiniature,
  Board: NumberSequenceBoard,
  createTurns,
  getShowingPlan,
  emptyAnswer: [],
  applyInput,
  submitButton: { label: 'Done' },
  scoreTurn,
  prompts: {
    ready: ({ turn, roundLabel }) => ({
      title: `You will see ${turn.digits.length} numbers`,
      detail: roundLabel,
    }),
    // A position such as "2 of 5" would mix with the digits to remember.
    showing: ({ turn, stepIndex }) => ({
      title: 'Watch the numbers',
      detail: 'Remember their order.',
      announcement: `Number: ${turn.digits[stepIndex]}`,
    }),
    answering: ({ answer }) => ({
      title: 'Enter the numbers',
      detail: 'Keep the same order.',
      announcement:
        answer.length > 0 ? `Entered ${answer.join(', ')}` : 'Nothing entered',
    }),
    feedback: ({ turn, score }) =>
      createFeedbackPrompt(
        score,
        'Here is the order.',
        `The numbers were ${turn.digits.join(', ')}.`,
      ),
  },
};
