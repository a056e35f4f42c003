const { createGameFlows } = require('../createGameFlows');

const visitStates = async app => {
  await app.checkState('study card', /^(Take a good look|This is where you)/);
  await app.pressButton('Next');
  await app.checkState('question', 'Show me');
  await app.pressButton('Show me');
  await app.checkState('answer', /^Here is/);
};

module.exports = ['facesAndNames', 'objectRecall'].flatMap(gameId =>
  createGameFlows(gameId, visitStates, ['level10', 'longest']),
);
