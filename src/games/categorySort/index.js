import Basket from 'fluentui-emoji/icons/flat/basket.svg';
import Cover from '../../../assets/images/games/category-sort.svg';
import { SINGLE_CHOICE_ANSWER } from '../common/answers';
import CategorySortBoard from './CategorySortBoard';
import CategorySortMiniature from './CategorySortMiniature';
import { createTurns, scoreTurn } from './rules';

export default {
  name: 'Category Sort',
  color: '#6B3A1A',
  Cover,
  picture: Basket,
  accent: 'primary',
  instructions: [
    'Look at the picture on the card.',
    'Tap the group it belongs to.',
    'You can also drag the card.',
  ],
  Miniature: CategorySortMiniature,
  Board: CategorySortBoard,
  createTurns,
  ...SINGLE_CHOICE_ANSWER,
  scoreTurn,
  correctFeedbackDurationMs: 1200,
  prompts: {
    answering: ({ turn }) => ({
      title: 'Where does this go?',
      detail: 'Tap a group, or drag the card.',
      announcement: turn.item.name,
    }),
    feedback: ({ turn: { correctBinName }, answer }) => {
      const detail = `It goes with ${correctBinName}.`;
      return {
        title: answer === correctBinName ? "That's right" : 'Good try',
        detail,
        announcement: detail,
      };
    },
  },
};
