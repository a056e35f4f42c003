import { splitIntoChunks } from '../../utils/arrays';
import { sampleEvenly, sampleItems, shuffleItems } from '../../utils/random';
import { PICTURE_CATEGORIES } from '../pictureCategories';

const MAX_PAIR_COUNT = 8;

// Indexed by level - 1. With fewer categories than pairs, cards look more alike.
const CATEGORY_COUNTS = [3, 4, 5, 6, 7, 5, 4, 3, 2, 1];
const ROUND_COUNTS = [6, 5, 4, 3, 3, 3, 3, 3, 3, 3];

/** The input that turns a mismatch face down. Any other input is a card index. */
export const HIDE_MISMATCH = 'hideMismatch';

/** Returns a turn per deal. A card is a picture name, and no two deals share a category. */
const createTurns = ({ level, random }) => {
  const pairCount = Math.min(2 + level, MAX_PAIR_COUNT);
  const categoryCount = CATEGORY_COUNTS[level - 1];
  const nameLists = sampleItems(
    Object.values(PICTURE_CATEGORIES),
    categoryCount * ROUND_COUNTS[level - 1],
    random,
  ).map(Object.keys);

  return splitIntoChunks(nameLists, categoryCount).map(
    (roundNameLists, roundIndex) => {
      const names = sampleEvenly(roundNameLists, pairCount, random);
      return { roundIndex, cards: shuffleItems([...names, ...names], random) };
    },
  );
};

const openSecondCard = (cards, answer, secondIndex) => {
  const [firstIndex] = answer.openIndexes;
  const name = cards[firstIndex];
  if (cards[secondIndex] === name) {
    return {
      ...answer,
      openIndexes: [],
      matchedNames: [...answer.matchedNames, name],
      isLastMoveMatch: true,
    };
  }

  const wasPartnerSeen = answer.seenIndexes.some(
    index => index !== firstIndex && cards[index] === name,
  );
  return {
    ...answer,
    openIndexes: [firstIndex, secondIndex],
    seenIndexes: [...answer.seenIndexes, firstIndex, secondIndex],
    missedNames: wasPartnerSeen
      ? [...answer.missedNames, name]
      : answer.missedNames,
    isLastMoveMatch: false,
  };
};

const applyInput = ({ cards }, answer, input) => {
  const { openIndexes, matchedNames } = answer;
  if (input === HIDE_MISMATCH) {
    return openIndexes.length === 2 ? { ...answer, openIndexes: [] } : answer;
  }
  if (matchedNames.includes(cards[input])) {
    return answer;
  }
  // Any card starts a move, also one of an open mismatch.
  if (openIndexes.length !== 1) {
    return { ...answer, openIndexes: [input] };
  }
  return input === openIndexes[0]
    ? answer
    : openSecondCard(cards, answer, input);
};

export default {
  createTurns,
  emptyAnswer: {
    openIndexes: [],
    seenIndexes: [],
    matchedNames: [],
    missedNames: [],
    isLastMoveMatch: false,
  },
  applyInput,
  isAnswerComplete: ({ cards }, { matchedNames }) =>
    2 * matchedNames.length === cards.length,
  markTurn: (_, { matchedNames, missedNames }) =>
    matchedNames.map(name => !missedNames.includes(name)),
};
