const { GAMES } = require('./players');

/**
 * Returns a flow for each of `scenarios`, which starts the game and calls
 * `visitStates(app)`. The first also checks the instructions.
 */
const createGameFlows = (
  gameId,
  visitStates,
  scenarios = ['level1', 'level10'],
) =>
  scenarios.map((scenario, index) => ({
    name: `${gameId} ${scenario}`,
    query: { scenario },
    run: async app => {
      await app.openTab('Games');
      await app.pressButton(new RegExp(`^${GAMES[gameId].name},`));
      if (index === 0) {
        await app.checkState('instructions', /^Start$/);
      }
      await app.pressButton('Start');
      await visitStates(app);
    },
  }));

module.exports = { createGameFlows };
