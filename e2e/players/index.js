// Browser players. The file named after a game id exports:
// - `answerTurn(app)`, which ends the current turn's answering phase by any answer.
// - `findPressTarget(page, pressIndex)`, the locator of a press that changes the board.
const { requireSource } = require('../../dev/requireSource');

const { GAMES } = requireSource('src/games/registry');

// Longer than any feedback that ends by itself.
const FEEDBACK_DURATION_MS = 5000;

const loadPlayer = gameId => require(`./${gameId}`);

const leaveTurn = async app => {
  if (await app.findControl('button', 'Next').isVisible()) {
    await app.pressButton('Next');
  } else {
    await app.advanceTime(FEEDBACK_DURATION_MS);
  }
};

/** Plays the open game from its instructions to its result, mostly by guessing. */
const playGame = async app => {
  await app.findControl('button', 'Start').waitFor();
  const gameName = await app.page.getByRole('heading').textContent();
  const gameId = Object.keys(GAMES).find(id => GAMES[id].name === gameName);
  const isPlaying = async () => {
    await app.page.evaluate(
      () => new Promise(resolve => window.nativeSetTimeout(resolve, 25)),
    );
    return app.findControl('button', 'Pause').isVisible();
  };

  await app.pressButton('Start');
  while (await isPlaying()) {
    await loadPlayer(gameId).answerTurn(app);
    if (await isPlaying()) {
      await leaveTurn(app);
    }
  }
};

module.exports = { GAMES, loadPlayer, playGame };
