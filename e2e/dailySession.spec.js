const { expect, test } = require('@playwright/test');
const { openApp } = require('./openApp');
const { playGame } = require('./players');

test('a new user plays a whole session offline, and the streak survives a reload', async ({
  page,
  baseURL,
}) => {
  const requestOrigins = new Set();
  page.on('request', request =>
    requestOrigins.add(new URL(request.url()).origin),
  );
  const app = await openApp(page);
  await app.pressButton('Start');

  await app.pressButton('Start daily session');
  for (let gameIndex = 0; gameIndex < 3; gameIndex++) {
    await playGame(app);
    await app.pressButton('Next');
  }
  await app.pressButton('Back to Today');
  await expect(page.getByText('Done for today')).toBeVisible();
  await page.reload();

  await expect(page.getByText('1 day', { exact: true })).toBeVisible();
  expect(app.consoleErrors).toEqual([]);
  expect([...requestOrigins]).toEqual([baseURL]);
});
