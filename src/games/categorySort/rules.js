import { scoreChoice } from '../../domain/scoring';
import { splitIntoChunks } from '../../utils/arrays';
import { sampleItems, shuffleItems } from '../../utils/random';
import { PICTURE_CATEGORIES, sampleItemsEvenly } from '../pictureCategories';

// Indexed by level - 1. The item counts cover both rounds.
const BIN_COUNTS = [2, 2, 2, 2, 3, 3, 3, 4, 4, 4];
const ITEM_COUNTS = [18, 20, 22, 24, 18, 21, 24, 16, 20, 24];

const createRoundTurns = (roundIndex, categories, itemCount, random) => {
  const items = shuffleItems(
    sampleItemsEvenly(categories, itemCount, random),
    random,
  );
  return items.map((item, itemIndex) => ({
    roundIndex,
    item,
    correctBinName: categories.find(category => category.items.includes(item))
      .name,
    // Each earlier item ended in its correct bin, after a miss too.
    bins: categories.map(category => ({
      name: category.name,
      sortedCount: items
        .slice(0, itemIndex)
        .filter(sortedItem => category.items.includes(sortedItem)).length,
    })),
  }));
};

/** Returns a turn per item, in two rounds with different bins. */
export const createTurns = ({ level, random }) => {
  const binCount = BIN_COUNTS[level - 1];
  const halfCount = ITEM_COUNTS[level - 1] / 2;
  const itemCounts = [Math.ceil(halfCount), Math.floor(halfCount)];
  return splitIntoChunks(
    sampleItems(PICTURE_CATEGORIES, 2 * binCount, random),
    binCount,
  ).flatMap((categories, roundIndex) =>
    createRoundTurns(roundIndex, categories, itemCounts[roundIndex], random),
  );
};

export const scoreTurn = ({ correctBinName }, answer) =>
  scoreChoice(correctBinName, answer);
