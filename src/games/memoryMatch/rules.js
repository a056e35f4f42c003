import { createRange } from '../../utils/arrays';
import { sampleItems, shuffleItems } from '../../utils/random';
import { PICTURE_CATEGORIES, sampleItemsEvenly } from '../pictureCategories';

// Indexed by level - 1. Fewer categories make the cards look more alike.
const PAIR_COUNTS = [3, 4, 5, 6, 7, 8, 8, 8, 8, 8];
const CATEGORY_COUNTS = [8, 8, 8, 8, 8, 8, 4, 3, 2, 1];
const ROUND_COUNTS = [5, 4, 3, 2, 2, 2, 2, 2, 2, 2];

/** The input that turns a mismatch face down. Any other input is a card index. */
export const HIDE_MISMATCH = 'hideMismatch';

export const emptyAnswer = {
  openIndexes: [],
  matchedIndexes: [],
  seenIndexes: [],
  errorCount: 0,
  isLastMoveMatch: false,
};

const dealCards = (level, random) => {
  const categories = sampleItems(
    PICTURE_CATEGORIES,
    CATEGORY_COUNTS[level - 1],
    random,
  );
  const items = sampleItemsEvenly(categories, PAIR_COUNTS[level - 1], random);
  return shuffleItems([...items, ...items], random);
};

export const createTurns = ({ level, random }) =>
  createRange(ROUND_COUNTS[level - 1]).map(roundIndex => ({
    roundIndex,
    cards: dealCards(level, random),
  }));

export const findPartnerIndex = (cards, cardIndex) =>
  cards.findIndex(
    (card, index) => index !== cardIndex && card.name === cards[cardIndex].name,
  );

const openSecondCard = (cards, answer, secondIndex) => {
  const [firstIndex] = answer.openIndexes;
  const pairIndexes = [firstIndex, secondIndex];
  const partnerIndex = findPartnerIndex(cards, firstIndex);
  if (secondIndex === partnerIndex) {
    return {
      ...answer,
      openIndexes: [],
      matchedIndexes: [...answer.matchedIndexes, ...pairIndexes],
      isLastMoveMatch: true,
    };
  }

  // A mismatch is an error only if memory could have prevented it.
  const isError = [...pairIndexes, partnerIndex].some(index =>
    answer.seenIndexes.includes(index),
  );
  return {
    ...answer,
    openIndexes: pairIndexes,
    seenIndexes: [...new Set([...answer.seenIndexes, ...pairIndexes])],
    errorCount: answer.errorCount + (isError ? 1 : 0),
  };
};

export const applyInput = ({ cards }, answer, input) => {
  const { openIndexes, matchedIndexes } = answer;
  if (input === HIDE_MISMATCH) {
    return openIndexes.length === 2
      ? { ...answer, openIndexes: [], isLastMoveMatch: false }
      : answer;
  }
  if (openIndexes.includes(input) || matchedIndexes.includes(input)) {
    return answer;
  }
  return openIndexes.length === 1
    ? openSecondCard(cards, answer, input)
    : { ...answer, openIndexes: [input] };
};

export const isAnswerComplete = ({ cards }, { matchedIndexes }) =>
  matchedIndexes.length === cards.length;

export const scoreTurn = ({ cards }, { matchedIndexes, errorCount }) => ({
  correctCount: matchedIndexes.length / 2,
  totalCount: cards.length / 2,
  errorCount,
});
