import { screen } from '@testing-library/react-native';
import { pressElement } from '../actions';

export const getCards = () => screen.getAllByLabelText(/^Card \d+,/);

/** Presses a card and resolves the picture name in its label. */
export const openCard = async index => {
  await pressElement(getCards()[index]);
  return getCards()[index].props.accessibilityLabel.split(', ')[1];
};

export const answerTurn = async () => {
  const cardCount = getCards().length;
  const names = [];
  while (names.length < cardCount) {
    const firstIndex = names.length;
    names[firstIndex] = await openCard(firstIndex);
    const knownIndex = names.indexOf(names[firstIndex]);
    const secondIndex = knownIndex < firstIndex ? knownIndex : firstIndex + 1;
    names[secondIndex] = await openCard(secondIndex);
    const partnerIndex = names.indexOf(names[secondIndex]);
    if (secondIndex > firstIndex && partnerIndex < firstIndex) {
      await openCard(partnerIndex);
      await openCard(secondIndex);
    }
  }
};
