import {
  createFeedbackPrompt,
  createLeadInPrompt,
  createSelectionPrompt,
} from '../span/prompts';
import { countSelected } from '../span/rules';
import rules from './rules';
import WordRecallBoard from './WordRecallBoard';

export default {
  ...rules,
  Board: WordRecallBoard,
  instructions: [
    'Read each word on the list.',
    'Then tap the words you saw.',
    'Tap Done when you finish.',
  ],
  resultUnit: 'whole lists',
  prompts: {
    leadIn: ({ turn }) => ({
      ...createLeadInPrompt(turn, 'word'),
      announcement: turn.listName,
    }),
    showing: ({ turn: { items }, stepIndex }) => {
      const detail = `Word ${stepIndex + 1} of ${items.length}`;
      return {
        title: 'Remember this list',
        detail,
        announcement: `${detail}: ${items[stepIndex]}`,
      };
    },
    answering: ({ turn, answer }) =>
      createSelectionPrompt('Tap the words you saw', turn, answer),
    feedback: ({ turn, answer }) =>
      createFeedbackPrompt(turn, {
        correctCount: countSelected(turn.items, answer),
        missDetail: 'The list is marked in green.',
        solution: `The words were ${turn.items.join(', ')}.`,
      }),
  },
};
