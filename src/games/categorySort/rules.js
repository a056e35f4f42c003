import { sampleEvenly, sampleItems, shuffleItems } from '../../utils/random';
import { SINGLE_CHOICE_ANSWER } from '../common/answers';
import { SETS_BY_TIER, SWITCHING_TIER, WORD_TIER } from './sets';

// Indexed by level - 1. Each entry gives the tier of each round.
const TIERS_BY_LEVEL = [
  [1, 1, 2, 3],
  [1, 2, 2, 3],
  [1, 2, 3, 3],
  [2, 2, 3, 4],
  [2, 3, 3, 4],
  [2, 3, 4, 4],
  [3, 3, 4, 5],
  [3, 4, 4, 5],
  [3, 4, 5, 5],
  [4, 4, 5, 5],
];

export const CARDS_PER_ROUND = 9;

// The card counts between question switches. They add up to CARDS_PER_ROUND.
const RUN_LENGTHS = [2, 2, 2, 3];

const CORRECT_FEEDBACK_DURATION_MS = 1200;

/** Returns the set whose question applies to each card of a round. */
const assignSetsToCards = (set, tier, random) =>
  tier === SWITCHING_TIER
    ? shuffleItems(RUN_LENGTHS, random).flatMap((runLength, runIndex) =>
        Array(runLength).fill(runIndex % 2 === 0 ? set : set.alternateSet),
      )
    : Array(CARDS_PER_ROUND).fill(set);

const createRoundTurns = (roundSet, tier, random) => {
  // Only the items of the alternate set have an answer to both questions.
  const { bins } = tier === SWITCHING_TIER ? roundSet.alternateSet : roundSet;
  const items = sampleEvenly(
    bins.map(bin => bin.items),
    CARDS_PER_ROUND,
    random,
  );
  const cardSets = assignSetsToCards(roundSet, tier, random);

  return items.flatMap((item, cardIndex) => {
    const set = cardSets[cardIndex];
    // An earlier item is in its correct bin, also after a miss.
    const sortedItems = items.filter(
      (_, index) => index < cardIndex && cardSets[index] === set,
    );
    const sharedFields = {
      cardIndex,
      question: set.question,
      hasPictures: tier !== WORD_TIER,
      bins: set.bins.map(bin => ({
        name: bin.name,
        items: sortedItems.filter(sortedItem => bin.items.includes(sortedItem)),
      })),
    };
    const cardTurn = {
      ...sharedFields,
      item,
      correctBinName: set.bins.find(bin => bin.items.includes(item)).name,
    };
    const hasSwitched = cardIndex > 0 && cardSets[cardIndex - 1] !== set;
    return hasSwitched
      ? [{ ...sharedFields, isStudy: true }, cardTurn]
      : [cardTurn];
  });
};

/** Returns a turn per card, and a study turn that announces each question switch. */
const createTurns = ({ level, random }) => {
  const usedSets = [];
  return TIERS_BY_LEVEL[level - 1].flatMap((tier, roundIndex) => {
    const unusedSets = SETS_BY_TIER[tier].filter(
      set => !usedSets.includes(set),
    );
    const [set] = sampleItems(unusedSets, 1, random);
    usedSets.push(set);
    return createRoundTurns(set, tier, random).map(turn => ({
      ...turn,
      roundIndex,
    }));
  });
};

export default {
  createTurns,
  ...SINGLE_CHOICE_ANSWER,
  markTurn: ({ correctBinName }, answer) => [answer === correctBinName],
  // A miss and the last card of a round wait for "Next".
  getFeedbackDurationMs: ({ turn, marks: [isCorrect] }) =>
    isCorrect && turn.cardIndex < CARDS_PER_ROUND - 1
      ? CORRECT_FEEDBACK_DURATION_MS
      : null,
};
