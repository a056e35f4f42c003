import { createFeedbackPrompt, createLeadInPrompt } from '../span/prompts';
import { countInPosition } from '../span/rules';
import ColorSequenceBoard from './ColorSequenceBoard';
import rules from './rules';

export default {
  ...rules,
  Board: ColorSequenceBoard,
  instructions: [
    'Watch the colors light up.',
    'Tap them in the same order.',
    'The sequence grows as you go.',
  ],
  resultUnit: 'sequences',
  prompts: {
    leadIn: ({ turn }) => createLeadInPrompt(turn, 'color'),
    showing: ({ turn: { items }, stepIndex }) => {
      const detail = `Color ${stepIndex + 1} of ${items.length}`;
      return {
        title: 'Watch the colors',
        detail,
        announcement: `${detail}: ${items[stepIndex]}`,
      };
    },
    answering: ({ turn, answer }) => {
      const detail = `${answer.length} of ${turn.items.length} tapped`;
      return { title: 'Tap the colors in order', detail, announcement: detail };
    },
    feedback: ({ turn, answer }) =>
      createFeedbackPrompt(turn, {
        correctCount: countInPosition(turn.items, answer),
        missDetail: 'Here is the order.',
        solution: `The colors were ${turn.items.join(', ')}.`,
      }),
  },
};
