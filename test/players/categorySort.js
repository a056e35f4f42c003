import { screen } from '@testing-library/react-native';
import { SETS_BY_TIER } from '../../src/games/categorySort/sets';
import { pressEach, readCue } from './prompt';

const SETS = Object.values(SETS_BY_TIER)
  .flat()
  .flatMap(set => (set.alternateSet ? [set, set.alternateSet] : [set]));

/** Returns the bins on the screen, the correct one for the announced card first. */
export const listBinNames = () => {
  const item = readCue();
  const hasItem = bin => bin.items.includes(item);
  const { bins } = SETS.find(
    set =>
      set.bins.some(hasItem) &&
      set.bins.every(bin => screen.queryByLabelText(bin.name)),
  );
  return [bins.find(hasItem), ...bins.filter(bin => !hasItem(bin))].map(
    bin => bin.name,
  );
};

export const answerTurn = async () => {
  if (!screen.queryByLabelText('Next')) {
    await pressEach([listBinNames()[0]]);
  }
};
