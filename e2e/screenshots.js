const { test } = require('@playwright/test');
const { FLOWS } = require('./flows');
const { SCREENSHOT_PROFILES } = require('./profiles');
const { runFlow } = require('./runFlow');

const MAX_PAGE_COUNT = 8;
const SCROLL_INTERVAL_MS = 110;

/** Scrolls to the page at `pageIndex` and resolves whether it is the last. */
const scrollToPage = (page, pageIndex) =>
  page.evaluate(index => {
    const scrollView = window.pageHelpers.findOverflowingScrollView();
    if (!scrollView) {
      return true;
    }
    scrollView.scrollTop = index * scrollView.clientHeight;
    return (
      (index + 1) * scrollView.clientHeight >= scrollView.scrollHeight - 16
    );
  }, pageIndex);

const captureState = async (page, pathPrefix) => {
  await page.addScriptTag({ path: require.resolve('./layout/pageHelpers') });
  let isLastPage = false;
  for (let index = 0; index < MAX_PAGE_COUNT && !isLastPage; index++) {
    isLastPage = await scrollToPage(page, index);
    // Scroll events are throttled by the page's clock, which is paused.
    await page.waitForTimeout(30);
    await page.clock.fastForward(SCROLL_INTERVAL_MS);
    await page.screenshot({ path: `${pathPrefix}-${index + 1}.png` });
  }
  await scrollToPage(page, 0);
};

for (const profile of SCREENSHOT_PROFILES) {
  for (const flow of FLOWS) {
    test(`captures ${flow.name} on ${profile.name}`, async ({ page }) => {
      let stateCount = 0;
      await runFlow(page, flow, profile, stateName => {
        const stateNumber = String(++stateCount).padStart(2, '0');
        const fileName = `${flow.name} ${stateNumber} ${stateName}`.replace(
          /\W+/g,
          '-',
        );
        return captureState(page, `screenshots/${profile.name}/${fileName}`);
      });
    });
  }
}
