const { expect, test } = require('@playwright/test');
const { openApp } = require('../openApp');
const { GAMES, loadPlayer } = require('../players');
const { applyProfile, PHONE_PROFILES } = require('../profiles');

const isScrolling = async app => {
  // A board's measurement takes a frame and a timer.
  for (let frameIndex = 0; frameIndex < 2; frameIndex++) {
    await app.page.waitForTimeout(25);
    await app.advanceTime(10);
  }
  return app.page.evaluate(() =>
    Boolean(window.pageHelpers.findOverflowingScrollView()),
  );
};

/** Resolves the prompt of each phase of the first scored turn that scrolls. */
const listScrollingPrompts = async (app, gameId) => {
  const prompts = [];
  const checkPhase = async () => {
    if (await isScrolling(app)) {
      prompts.push(await app.page.getByRole('heading').textContent());
    }
  };

  await app.pressButton(new RegExp(`^${GAMES[gameId].name},`));
  await app.pressButton('Start');
  await checkPhase();
  while (await app.findControl('button', 'Next').isVisible()) {
    await app.pressButton('Next');
  }
  await checkPhase();
  await loadPlayer(gameId).answerTurn(app);
  await checkPhase();
  await app.pressButton('Pause');
  await app.pressButton('Stop');
  return prompts;
};

const CASES = [
  ...[1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(level => ({ level, textScale: 1.3 })),
  { level: 10, textScale: 1 },
];

for (const { level, textScale } of CASES) {
  test(`no board of level ${level} scrolls on a standard phone at textScale=${textScale}`, async ({
    page,
  }) => {
    await applyProfile(page, PHONE_PROFILES[0]);
    // With a screen reader, each phase waits for "Next".
    const app = await openApp(page, {
      scenario: `level${level}`,
      textScale,
      isScreenReaderEnabled: true,
    });
    await page.addScriptTag({ path: require.resolve('./pageHelpers') });
    await app.openTab('Games');

    const scrollingPrompts = [];
    for (const gameId of Object.keys(GAMES)) {
      scrollingPrompts.push(...(await listScrollingPrompts(app, gameId)));
    }

    expect(scrollingPrompts).toEqual([]);
  });
}
