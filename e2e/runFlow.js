const { expect } = require('@playwright/test');
const { openApp } = require('./openApp');
const { applyProfile } = require('./profiles');

// Together these cover measuring, which takes a timer, and every animation
// except a result's entrance.
const SETTLE_STEPS_MS = [10, 10, 620];

const waitForPaint = page =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(resolve => window.nativeSetTimeout(resolve, 25));
  });

/**
 * Runs `flow` on `profile` and calls `handleState(name, options)` in each state.
 * A flow declares a state with `app.checkState(name, expectedText, options)`.
 */
const runFlow = async (page, flow, profile, handleState) => {
  await applyProfile(page, profile);
  const app = await openApp(page, {
    scenario: 'empty',
    ...profile.query,
    ...flow.query,
  });

  const checkState = async (name, expectedText, options = {}) => {
    await expect(
      page.getByText(expectedText).filter({ visible: true }).first(),
    ).toBeVisible();
    for (const durationMs of SETTLE_STEPS_MS) {
      await waitForPaint(page);
      await app.advanceTime(durationMs);
    }
    await waitForPaint(page);
    await handleState(name, options);
  };

  await flow.run({ ...app, checkState });
  expect(app.consoleErrors).toEqual([]);
};

module.exports = { runFlow };
