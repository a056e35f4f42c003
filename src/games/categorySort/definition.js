import { formatList } from '../../utils/text';
import CategorySortBoard from './CategorySortBoard';
import rules from './rules';

export default {
  ...rules,
  Board: CategorySortBoard,
  instructions: [
    'Read the question and the card.',
    'Tap the basket it belongs in.',
    'You can also drag the card.',
  ],
  prompts: {
    study: ({ turn: { question, bins } }) => ({
      title: 'The question changes',
      detail: 'Look at the new baskets.',
      announcement: `${question} The baskets are ${formatList(bins.map(bin => bin.name))}.`,
    }),
    answering: ({ turn }) => ({
      title: turn.question,
      detail: 'Tap a basket, or drag the card.',
      announcement: turn.item,
    }),
    feedback: ({ turn, marks: [isCorrect] }) => {
      const detail = `It goes in “${turn.correctBinName}.”`;
      return {
        title: isCorrect ? "That's right" : 'Good try',
        detail,
        announcement: detail,
      };
    },
  },
  resultUnit: 'baskets at the first try',
};
