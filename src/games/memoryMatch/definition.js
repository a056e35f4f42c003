import { formatScore } from '../../domain/scoring';
import MemoryMatchBoard from './MemoryMatchBoard';
import rules from './rules';

const describeLastMove = (
  { cards },
  { openIndexes, matchedNames, isLastMoveMatch },
) => {
  const describeCard = index => `Card ${index + 1}: ${cards[index]}.`;
  if (openIndexes.length === 1) {
    return describeCard(openIndexes[0]);
  }
  if (openIndexes.length === 2) {
    return `${describeCard(openIndexes[1])} Not a pair.`;
  }
  return isLastMoveMatch ? `A pair: ${matchedNames.at(-1)}.` : undefined;
};

export default {
  ...rules,
  Board: MemoryMatchBoard,
  instructions: [
    'Tap a card to turn it over.',
    'Tap another to find its match.',
    'Find every pair. Take your time.',
  ],
  prompts: {
    answering: ({ turn, answer }) => ({
      title: 'Find the matching pairs',
      detail: `${formatScore({
        correctCount: answer.matchedNames.length,
        totalCount: turn.cards.length / 2,
      })} pairs found`,
      announcement: describeLastMove(turn, answer),
    }),
    feedback: ({ marks }) => ({
      title: 'You found every pair',
      detail: marks.every(Boolean)
        ? 'Each one at the first chance.'
        : 'This round is done.',
    }),
  },
  resultUnit: 'pairs at the first chance',
  getResultNote: ({ totalCount }) => `All ${totalCount} are matched.`,
};
