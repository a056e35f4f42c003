import {
  createFeedbackPrompt,
  createLeadInPrompt,
  createSelectionPrompt,
} from '../span/prompts';
import { countSelected } from '../span/rules';
import { describeCell } from './describeCell';
import PatternBoard from './PatternBoard';
import rules from './rules';

const describePattern = ({ items, gridSize }) =>
  `Filled squares: ${items.map(index => describeCell(index, gridSize)).join('. ')}`;

export default {
  ...rules,
  Board: PatternBoard,
  instructions: [
    "Look at the quilt's patches.",
    'Then tap the same squares.',
    'Tap Done when you finish.',
  ],
  resultUnit: 'patterns',
  prompts: {
    leadIn: ({ turn }) => createLeadInPrompt(turn, 'square'),
    showing: ({ turn }) => ({
      title: 'Remember this pattern',
      detail: `${turn.items.length} squares are filled`,
      announcement: describePattern(turn),
    }),
    answering: ({ turn, answer }) =>
      createSelectionPrompt('Tap the same squares', turn, answer),
    feedback: ({ turn, answer }) =>
      createFeedbackPrompt(turn, {
        correctCount: countSelected(turn.items, answer),
        missDetail: 'Here is the pattern.',
        solution: describePattern(turn),
      }),
  },
};
