const { createGameFlows } = require('../createGameFlows');
const { answerTurn, findCard } = require('../players/memoryMatch');

const UNSCROLLED = { isUnscrolled: true };

module.exports = createGameFlows('memoryMatch', async app => {
  await app.pressElement(findCard(app.page, 0));
  await app.checkState('answering', 'pairs found', UNSCROLLED);
  await answerTurn(app);
  await app.checkState('feedback', 'You found every pair', UNSCROLLED);
});
