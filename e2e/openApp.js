const { expect } = require('@playwright/test');

const START_TIME = new Date('2027-01-08T09:41:00-05:00');
// Longer than the longest press debounce and than a fade.
const PRESS_INTERVAL_MS = 1210;

/**
 * Opens the preview with the query parameters `query` and returns its driver.
 * The page's clock is paused: time passes only through the driver's actions.
 */
const openApp = async (page, query = {}) => {
  const consoleErrors = [];
  page.on('pageerror', error => consoleErrors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });

  await page.addInitScript(() => {
    window.nativeSetTimeout = window.setTimeout.bind(window);
  });
  await page.clock.install({ time: START_TIME.getTime() - 60_000 });
  await page.clock.pauseAt(START_TIME);
  await page.goto(`/?${new URLSearchParams({ randomSeed: 1, ...query })}`);
  await expect(page.getByRole('heading').first()).toBeVisible();

  const advanceTime = durationMs => page.clock.fastForward(durationMs);

  const findControl = (role, name) =>
    page.getByRole(role, { name, exact: true });

  const pressElement = async locator => {
    await locator.click();
    await advanceTime(PRESS_INTERVAL_MS);
  };

  // The last match is the topmost one: a dialog follows the screen under it.
  const pressControl = (role, name) =>
    pressElement(findControl(role, name).last());

  return {
    page,
    consoleErrors,
    advanceTime,
    findControl,
    pressElement,
    pressControl,
    pressButton: name => pressControl('button', name),
    openTab: name => pressControl('tab', name),
    enterText: (label, text) => findControl('textbox', label).last().fill(text),
    updateDevice: changes =>
      page.evaluate(fields => {
        Object.assign(window.device, fields);
      }, changes),
  };
};

module.exports = { openApp };
