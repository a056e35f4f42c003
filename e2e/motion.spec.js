const { expect, test } = require('@playwright/test');
const { openApp } = require('./openApp');

const FRAME_INTERVAL_MS = 40;

/** Resolves for how long the ring of the first color is partly transparent. */
const measureFadeDuration = async (page, query, leadInMs) => {
  const app = await openApp(page, { scenario: 'empty', ...query });
  await app.openTab('Games');
  await app.pressButton(/^Color Sequence/);
  await app.pressButton('Start');
  await app.advanceTime(leadInMs);
  const label = await page
    .getByRole('heading', { name: /Color 1 of/ })
    .getAttribute('aria-label');
  const pad = app.findControl('button', label.split(': ')[1]);

  let durationMs = 0;
  for (let frameIndex = 0; frameIndex < 16; frameIndex++) {
    await app.advanceTime(FRAME_INTERVAL_MS);
    const opacity = await pad.evaluate(button =>
      Number(getComputedStyle(button.previousSibling).opacity),
    );
    durationMs += opacity > 0 && opacity < 1 ? FRAME_INTERVAL_MS : 0;
  }
  return durationMs;
};

const CASES = [
  { query: { isReduceMotionEnabled: true }, leadInMs: 2000, expectedMs: 200 },
  { query: { gentlePace: true }, leadInMs: 3000, expectedMs: 400 },
];

for (const { query, leadInMs, expectedMs } of CASES) {
  test(`a pad lights up in ${expectedMs} ms of page time with ${JSON.stringify(query)}`, async ({
    page,
  }) => {
    const durationMs = await measureFadeDuration(page, query, leadInMs);

    expect(Math.abs(durationMs - expectedMs)).toBeLessThanOrEqual(
      2 * FRAME_INTERVAL_MS,
    );
  });
}
