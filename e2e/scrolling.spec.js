const { expect, test } = require('@playwright/test');
const { openApp } = require('./openApp');
const { PHONE_PROFILES } = require('./profiles');

const { viewport, query } = PHONE_PROFILES.at(-1);

test.use({ viewport });

const openSmallestPhone = (page, extraQuery) =>
  openApp(page, { scenario: 'level10', ...query, ...extraQuery });

/** Measuring waits on a timer, so the clock advances between checks. */
const waitUntilInViewport = (app, locator) =>
  expect(async () => {
    await app.advanceTime(50);
    await expect(locator).toBeInViewport({ ratio: 0.9, timeout: 200 });
  }).toPass({ timeout: 20_000 });

test('a failed Save scrolls to the error under the last field', async ({
  page,
}) => {
  const app = await openSmallestPhone(page);
  await app.openTab('Memory Tools');
  await app.pressButton(/^Safety/);
  await app.pressButton('Add');
  await app.enterText('Name', 'Rosa');

  await app.pressButton('Save');

  await waitUntilInViewport(
    app,
    page.getByText('Please enter a phone number.'),
  );
});

test('a denied reminder scrolls its hint into view', async ({ page }) => {
  const app = await openSmallestPhone(page, {
    grantsNotificationPermission: false,
  });
  await app.openTab('Settings');

  await app.pressControl('switch', 'Daily reminder');

  await waitUntilInViewport(
    app,
    app.findControl('button', 'Open phone settings'),
  );
});

test('"More" reaches the last choice of a question', async ({ page }) => {
  const app = await openSmallestPhone(page);
  await app.openTab('Games');
  await app.pressButton(/^Faces & Names/);
  await app.pressButton('Start');
  await waitUntilInViewport(app, app.findControl('button', 'More below'));

  await app.pressButton('More below');

  // "Pause" precedes the four choices.
  await waitUntilInViewport(app, page.getByRole('button').nth(4));
});

for (const [toolName, oldestTitle] of [
  ['Notes', 'Recipe 0'],
  ['Health', 'Checkup 0'],
]) {
  test(`${toolName} scrolls to the oldest of 1,000 records`, async ({
    page,
  }) => {
    const app = await openApp(page, { scenario: 'large' });
    await app.openTab('Memory Tools');
    await app.pressButton(new RegExp(`^${toolName}`));
    await page.mouse.move(viewport.width / 2, viewport.height / 2);

    await expect(async () => {
      await page.mouse.wheel(0, 100_000);
      await app.advanceTime(200);
      await expect(page.getByText(oldestTitle, { exact: true })).toBeVisible({
        timeout: 50,
      });
    }).toPass({ intervals: [10], timeout: 90_000 });
  });
}
