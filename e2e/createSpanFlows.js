const { createGameFlows } = require('./createGameFlows');
const { loadPlayer } = require('./players');
const { waitForAnswerPhase } = require('./players/span');

// What remains of the lead-in after "Start" and one checked state.
const REMAINING_LEAD_IN_MS = 200;

/**
 * Returns the flows of a span game: each phase of a partly correct round.
 * `pressItem(app, text)` presses the first item that the round announced.
 */
const createSpanFlows = (gameId, pressItem, options) =>
  createGameFlows(gameId, async app => {
    await app.checkState('lead-in', 'You will see', options);
    await app.advanceTime(REMAINING_LEAD_IN_MS);
    await app.checkState('showing', /^(Remember|Watch) th/, options);
    const label = await app.page
      .getByRole('heading')
      .getAttribute('aria-label');
    await waitForAnswerPhase(app);
    await pressItem(app, label.match(/: ([^.]+)/)[1]);
    await app.checkState('answering', /^(Tap|Enter) the/, options);
    await loadPlayer(gameId).answerTurn(app);
    await app.checkState('feedback', /^(You found|That's right)/, options);
  });

module.exports = { createSpanFlows };
