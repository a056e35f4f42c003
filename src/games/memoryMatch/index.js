import Sunflower from 'fluentui-emoji/icons/flat/sunflower.svg';
import Cover from '../../../assets/images/games/memory-match.svg';
import { formatScore } from '../../domain/scoring';
import MemoryMatchBoard from './MemoryMatchBoard';
import MemoryMatchMiniature from './MemoryMatchMiniature';
import {
  applyInput,
  createTurns,
  emptyAnswer,
  isAnswerComplete,
  scoreTurn,
} from './rules';

const describeLastMove = (
  { cards },
  { openIndexes, matchedIndexes, isLastMoveMatch },
) => {
  const describeCard = index => `Card ${index + 1}: ${cards[index].name}.`;
  if (openIndexes.length === 1) {
    return describeCard(openIndexes[0]);
  }
  if (openIndexes.length === 2) {
    return `${describeCard(openIndexes[1])} Not a pair.`;
  }
  return isLastMoveMatch
    ? `A pair: ${cards[matchedIndexes.at(-1)].name}.`
    : undefined;
};

export default {
  name: 'Memory Match',
  color: '#1F5130',
  Cover,
  picture: Sunflower,
  accent: 'amber',
  instructions: [
    'Tap a card to turn it over.',
    'Tap another to find its match.',
    'Find every pair. Take your time.',
  ],
  Miniature: MemoryMatchMiniature,
  Board: MemoryMatchBoard,
  createTurns,
  emptyAnswer,
  applyInput,
  isAnswerComplete,
  scoreTurn,
  prompts: {
    answering: ({ turn, answer }) => ({
      title: 'Find the matching pairs',
      detail: `${formatScore(scoreTurn(turn, answer))} pairs found`,
      announcement: describeLastMove(turn, answer),
    }),
    feedback: ({ roundLabel }) => ({
      title: 'You found every pair',
      detail: `${roundLabel} is done.`,
    }),
  },
};
