const { expect, test } = require('@playwright/test');
const { openApp } = require('./openApp');
const { findCard } = require('./players/memoryMatch');

const FRAME_INTERVAL_MS = 50;

/** Resolves for how long a pressed card is narrower than its full width. */
const measureFlipDuration = async (page, query) => {
  const app = await openApp(page, { scenario: 'empty', ...query });
  await app.openTab('Games');
  await app.pressButton(/^Memory Match/);
  await app.pressButton('Start');
  await findCard(page, 0).click();

  let durationMs = 0;
  for (let frameIndex = 0; frameIndex < 24; frameIndex++) {
    await app.advanceTime(FRAME_INTERVAL_MS);
    const scaleX = await findCard(page, 0).evaluate(
      card => new DOMMatrix(getComputedStyle(card.firstChild).transform).a,
    );
    durationMs += scaleX < 1 ? FRAME_INTERVAL_MS : 0;
  }
  return durationMs;
};

const CASES = [
  { query: {}, expectedMs: 350 },
  { query: { gentlePace: true }, expectedMs: 700 },
  { query: { isReduceMotionEnabled: true }, expectedMs: 0 },
];

for (const { query, expectedMs } of CASES) {
  test(`a card moves for ${expectedMs} ms of page time with ${JSON.stringify(query)}`, async ({
    page,
  }) => {
    const durationMs = await measureFlipDuration(page, query);

    expect(Math.abs(durationMs - expectedMs)).toBeLessThanOrEqual(
      2 * FRAME_INTERVAL_MS,
    );
  });
}
