const { createGameFlows } = require('../createGameFlows');
const { findBaskets } = require('../players/categorySort');

// A miss waits for "Next", so no timer has to run.
const missCards = async (app, cardCount) => {
  for (let index = 0; index < cardCount; index++) {
    await app.pressElement((await findBaskets(app)).otherBasket);
    await app.pressButton('Next');
  }
};

const visitPictureRounds = async app => {
  await app.checkState('two baskets', 'Tap a basket');
  await missCards(app, 8);
  await app.pressElement((await findBaskets(app)).correctBasket);
  await app.checkState('round end', "That's right");
  await app.pressButton('Next');
  await app.pressElement((await findBaskets(app)).otherBasket);
  await app.checkState('miss', 'Good try');
};

const visitHardRounds = async app => {
  await missCards(app, 4);
  await app.checkState('word card', 'Tap a basket');
  await missCards(app, 15);
  await app.checkState('four baskets', 'Tap a basket');
  while (await app.page.getByText('Tap a basket').isVisible()) {
    await missCards(app, 1);
  }
  await app.checkState('switch', 'The question changes');
};

module.exports = [
  ...createGameFlows('categorySort', visitPictureRounds, ['level1']),
  ...createGameFlows('categorySort', visitHardRounds, ['level10']),
];
