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

const findPressTarget = page =>
  page.getByRole('button', { name: /face down$/ }).first();

module.exports = { answerTurn, findCard, findPressTarget };
