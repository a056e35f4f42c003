const { requireSource } = require('../../dev/requireSource');
const { answerTurn, findPressTarget } = require('./choices');

/** Resolves the locators of the correct basket for the current card and of another. */
const findBaskets = async app => {
  const { SETS_BY_TIER } = requireSource('src/games/categorySort/sets');
  const heading = app.page.getByRole('heading', { name: /\?, / });
  const [, item] = (await heading.getAttribute('aria-label')).split(', ');
  const labels = await app.page.getByRole('button').allInnerTexts();
  const hasItem = bin => bin.items.includes(item);
  const { bins } = Object.values(SETS_BY_TIER)
    .flat()
    .flatMap(set => (set.alternateSet ? [set, set.alternateSet] : [set]))
    .find(
      set =>
        set.bins.some(hasItem) &&
        set.bins.every(bin => labels.includes(bin.name)),
    );

  return {
    item,
    correctBasket: app.findControl('button', bins.find(hasItem).name),
    otherBasket: app.findControl(
      'button',
      bins.find(bin => !hasItem(bin)).name,
    ),
  };
};

module.exports = { answerTurn, findBaskets, findPressTarget };
