const { expect, test } = require('@playwright/test');
const { PHONE_PROFILES } = require('../profiles');
const { openTouchApp } = require('../touches');

const { viewport, query } = PHONE_PROFILES.at(-1);

test.use({ viewport });

const openTool = async (page, toolName, appQuery) => {
  const app = await openTouchApp(page, appQuery);
  await app.openTab('Memory Tools');
  await app.pressButton(new RegExp(`^${toolName}`));
  return app;
};

const openPeople = page =>
  openTool(page, 'People', { scenario: 'sample', ...query });

/** Measuring waits on a timer, so the clock advances between checks. */
const waitUntilInViewport = (app, locator, runStep) =>
  expect(async () => {
    await runStep?.();
    await app.advanceTime(200);
    await expect(locator).toBeInViewport({ ratio: 0.9, timeout: 200 });
  }).toPass({ intervals: [10], timeout: 30_000 });

const scrollToEnd = async page => {
  await page.mouse.move(viewport.width / 2, viewport.height / 2);
  await page.mouse.wheel(0, 1_000_000);
};

test('Save shows the message under 1,100 characters of notes', async ({
  page,
}) => {
  const app = await openPeople(page);
  await app.pressButton(/^Anna Lee/);
  await app.enterText('Notes', 'Likes tea. '.repeat(100));
  await waitUntilInViewport(app, app.findControl('textbox', 'Notes'));
  await app.advanceTime(1000);

  await app.pressButton('Save');

  await waitUntilInViewport(app, page.getByText('This is too long.'));
});

test('a denied reminder scrolls its hint into view', async ({ page }) => {
  const app = await openTouchApp(page, {
    scenario: 'empty',
    grantsNotificationPermission: false,
    ...query,
  });
  await app.openTab('Settings');

  await app.pressControl('switch', 'Daily reminder');

  await waitUntilInViewport(
    app,
    app.findControl('button', 'Open phone settings'),
  );
});

test('one more press of "More" at the end presses nothing', async ({
  page,
}) => {
  const app = await openPeople(page);
  await app.pressButton('Add');
  await app.enterText('Name', 'Anna Lee');
  await app.pressButton('Save');
  const moreButton = app.findControl('button', 'More below');
  await waitUntilInViewport(app, moreButton);
  const point = await app.findCenter(moreButton);
  await expect(async () => {
    await app.pressPoint(point);
    await app.advanceTime(2000);
    await expect(moreButton).toBeHidden({ timeout: 200 });
  }).toPass({ intervals: [10] });

  await app.advanceTime(2000);
  await app.pressPoint(point);

  await app.readState();
  await expect(app.findControl('button', 'Save anyway')).toBeInViewport();
});

test('Notes scrolls to the oldest of 1,000 records', async ({ page }) => {
  const app = await openTool(page, 'Notes', { scenario: 'large' });

  await waitUntilInViewport(
    app,
    page.getByText('Recipe 0', { exact: true }),
    () => scrollToEnd(page),
  );
});

test('a saved card taller than the screen shows its label', async ({
  page,
}) => {
  const app = await openTool(page, 'Safety', { scenario: 'sample' });
  await app.pressButton(/^Emergency card/);
  await waitUntilInViewport(app, app.findControl('button', /^Edit/), () =>
    scrollToEnd(page),
  );
  await app.advanceTime(1000);
  await app.pressButton(/^Edit/);

  await app.pressButton('Save');

  await waitUntilInViewport(app, page.getByText('Saved', { exact: true }));
});

test('a saved row beyond the first page comes into view', async ({ page }) => {
  const values = { title: 'Old visit', startsAt: '2025-01-15T10:00' };
  const draft = { table: 'appointments', routeParams: {}, values };
  const app = await openTouchApp(page, {
    scenario: 'large',
    draftText: JSON.stringify(JSON.stringify(draft)),
  });

  await app.pressButton('Save');
  await app.pressButton('Save anyway');

  await waitUntilInViewport(app, page.getByText('Saved', { exact: true }));
  await expect(page.getByText('Old visit')).toBeInViewport();
});
