const findCard = (page, index) =>
  page.getByRole('button', { name: `Card ${index + 1},` });

/** Turns over each card once, and matches a pair as soon as both are known. */
const answerTurn = async app => {
  const { page } = app;
  const openCard = index => app.pressElement(findCard(page, index));
  await findCard(page, 0).waitFor();
  const cardCount = await page.getByRole('button', { name: /^Card / }).count();

  const names = [];
  for (let index = 0; index < cardCount; index++) {
    await openCard(index);
    names.push(
      (await findCard(page, index).getAttribute('aria-label')).split(', ')[1],
    );
    const partnerIndex = names.indexOf(names[index]);
    for (const pairIndex of partnerIndex < index ? [partnerIndex, index] : []) {
      if (await findCard(page, pairIndex).isEnabled()) {
        await openCard(pairIndex);
      }
    }
  }
};

/** Returns the open card's partner, found by its hidden picture, or else a new card. */
const findPressTarget = async page => {
  const index = await page
    .getByRole('button', { name: /^Card / })
    .evaluateAll(cards => {
      const getPicture = card => card.querySelectorAll('svg')[1].innerHTML;
      const openCard = cards.find(
        card => !/(face down|matched)$/.test(card.ariaLabel),
      );
      return cards.findIndex(
        card =>
          card.ariaLabel.endsWith('face down') &&
          (!openCard || getPicture(card) === getPicture(openCard)),
      );
    });
  return findCard(page, index);
};

module.exports = { answerTurn, findCard, findPressTarget };
