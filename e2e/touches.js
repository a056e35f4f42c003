// Presses by coordinates, which reach whatever is under the finger.
const { expect } = require('@playwright/test');
const { openApp } = require('./openApp');

// The repeats come 400 and 650 ms after the first press.
const REPEAT_GAPS_MS = [400, 250];

/** Runs in the page. Resolves what it shows and has done, once that is stable. */
const readSettledState = async () => {
  const readState = () =>
    [
      document.body.textContent,
      ...[...document.querySelectorAll('[aria-label]')].map(
        element => `${element.ariaLabel}: ${element.ariaChecked}`,
      ),
      `callCount=${window.callCount}`,
    ].join('\n');

  let previousState;
  let state = readState();
  while (state !== previousState) {
    await new Promise(resolve => window.nativeSetTimeout(resolve, 10));
    // A background task runs only after React's queued renders.
    await window.scheduler.postTask(() => {}, { priority: 'background' });
    [previousState, state] = [state, readState()];
  }
  return state;
};

/** Like `openApp`, with reduced motion, so that scrolling ends at once. */
const openTouchApp = async (page, query) => {
  const app = await openApp(page, { isReduceMotionEnabled: true, ...query });
  await page.evaluate(() => {
    window.callCount = 0;
    window.device.onCall = () => window.callCount++;
  });

  const readState = () => page.evaluate(readSettledState);

  const findCenter = locator =>
    locator.evaluate(element => {
      element.scrollIntoView({ block: 'nearest' });
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });

  const pressPoint = ({ x, y }) => page.mouse.click(x, y);

  /** Presses three times at one point, and expects only the first to count. */
  const expectOneAction = async locator => {
    const point = await findCenter(locator);
    const initialState = await readState();
    await pressPoint(point);
    expect(await readState(), `first press of ${locator}`).not.toBe(
      initialState,
    );

    for (const gapMs of REPEAT_GAPS_MS) {
      await app.advanceTime(gapMs);
      const expectedState = await readState();
      await page.mouse.down();
      await page.mouse.up();
      expect(await readState(), `repeat of ${locator}`).toBe(expectedState);
    }
    await app.advanceTime(1200);
  };

  return { ...app, readState, findCenter, pressPoint, expectOneAction };
};

module.exports = { openTouchApp };
