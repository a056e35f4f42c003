import { createFeedbackPrompt, createLeadInPrompt } from '../span/prompts';
import { countInPosition } from '../span/rules';
import NumberSequenceBoard from './NumberSequenceBoard';
import rules from './rules';

export default {
  ...rules,
  Board: NumberSequenceBoard,
  instructions: [
    'Watch the numbers appear.',
    'Enter them in the same order.',
    'Tap Done when you finish.',
  ],
  resultUnit: 'sequences',
  prompts: {
    leadIn: ({ turn }) => createLeadInPrompt(turn, 'number'),
    // A position such as "2 of 5" would mix with the digits to remember.
    showing: ({ turn, stepIndex }) => ({
      title: 'Watch the numbers',
      detail: 'Remember their order.',
      announcement: `Number: ${turn.items[stepIndex]}`,
    }),
    answering: ({ turn, answer }) => ({
      title: 'Enter the numbers',
      detail:
        answer.length < turn.items.length
          ? 'Keep the same order.'
          : 'Now tap Done.',
      announcement:
        answer.length > 0 ? `Entered ${answer.join(', ')}` : 'Nothing entered',
    }),
    feedback: ({ turn, answer }) =>
      createFeedbackPrompt(turn, {
        correctCount: countInPosition(turn.items, answer),
        missDetail: 'You entered:',
        solution: `The numbers were ${turn.items.join(', ')}.`,
      }),
  },
};
