// What the browser players of the four span games share.
const { expect } = require('@playwright/test');

const findAnswerPrompt = app =>
  app.page.getByRole('heading', { name: /^(Tap|Enter) the/ });

/** Advances the clock through the lead-in and the showing phase. */
const waitForAnswerPhase = app =>
  expect(async () => {
    await app.advanceTime(18_000);
    expect(await findAnswerPrompt(app).isVisible()).toBe(true);
  }).toPass({ intervals: [10] });

module.exports = { findAnswerPrompt, waitForAnswerPhase };
