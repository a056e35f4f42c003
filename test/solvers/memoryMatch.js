/** Discovers the cards in order, and matches a pair as soon as both are known. */
export const listCorrectInputs = ({ cards }) => {
  const inputs = [];
  cards.forEach((name, index) => {
    const firstIndex = cards.indexOf(name);
    const isSecondCard = inputs.length % 2 === 1;
    const hasMatched = isSecondCard && inputs.at(-1) === firstIndex;
    inputs.push(index);
    if (firstIndex < index && !hasMatched) {
      inputs.push(...(isSecondCard ? [firstIndex, index] : [firstIndex]));
    }
  });
  return inputs;
};
