const { expect, test } = require('@playwright/test');
const { openApp } = require('../openApp');
const { applyProfile, PHONE_PROFILES } = require('../profiles');

const MS_PER_HOUR = 3_600_000;
const STANDARD_PHONE = PHONE_PROFILES.find(({ name }) => name === 'standard');
const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 24 },
};

const openOnPhone = async (page, phone, query) => {
  await applyProfile(page, phone);
  const app = await openApp(page, query);
  await page.evaluate(() => document.fonts.ready);
  return app;
};

const expectOnFirstScreen = locator =>
  expect(locator).toBeInViewport({ ratio: 1 });

const getOpenDose = page =>
  page.getByRole('checkbox', { checked: false }).first();

for (const textScale of [1, 1.3]) {
  test(`the first screen has the weekday, the session and the first open dose at scale ${textScale}`, async ({
    page,
  }) => {
    const app = await openOnPhone(page, STANDARD_PHONE, {
      scenario: 'sample',
      textScale,
    });

    await expectOnFirstScreen(app.findControl('heading', 'Friday'));
    await expectOnFirstScreen(app.findControl('button', 'Start daily session'));
    await expectOnFirstScreen(getOpenDose(page));
  });

  test(`the first screen has the dose after a finished group at scale ${textScale}`, async ({
    page,
  }) => {
    const app = await openOnPhone(page, STANDARD_PHONE, {
      scenario: 'sample',
      textScale,
    });

    await app.pressElement(getOpenDose(page));
    await app.openTab('Games');
    await app.openTab('Today');

    await expectOnFirstScreen(app.findControl('button', /all checked off/));
    await expectOnFirstScreen(getOpenDose(page));
  });
}

test('the scenery returns on the visit after the last tick, not on the tick', async ({
  page,
}) => {
  const phone = { ...STANDARD_PHONE, viewport: { width: 390, height: 740 } };
  const app = await openOnPhone(page, phone, { scenario: 'single' });
  const garden = app.findControl('button', /^Your garden/);

  await app.pressElement(getOpenDose(page));
  await expect(page.getByText(/^Checked off at/)).toBeVisible();
  await expect(garden).toBeHidden();

  await app.openTab('Games');
  await app.openTab('Today');
  await expect(garden).toBeVisible();
});

test('adding a suggestion moves no other suggestion', async ({ page }) => {
  const app = await openOnPhone(page, STANDARD_PHONE, { scenario: 'empty' });
  const lastSuggestion = app.findControl('button', 'Add Rest for a while');
  const bounds = await lastSuggestion.boundingBox();

  await app.pressButton('Add Take a short walk');

  await expect(app.findControl('checkbox', 'Take a short walk')).toBeVisible();
  expect(await lastSuggestion.boundingBox()).toEqual(bounds);
});

for (const name of [/^Physical therapy, Today/, /birthday, Tomorrow/]) {
  test(`the card ${name} opens a read-only view`, async ({ page }) => {
    const app = await openOnPhone(page, STANDARD_PHONE, { scenario: 'sample' });

    await app.pressButton(name);

    await expect(app.findControl('button', /^Edit(?! routine)/)).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  });
}

test('a new day scrolls Today to the top', async ({ page }) => {
  const app = await openOnPhone(page, STANDARD_PHONE, { scenario: 'sample' });
  await app.findControl('button', 'Edit routine').scrollIntoViewIfNeeded();
  await expect(app.findControl('heading', 'Friday')).not.toBeInViewport();

  await app.advanceTime(15 * MS_PER_HOUR);

  await expectOnFirstScreen(app.findControl('heading', 'Saturday'));
});

test.describe('the welcome card', () => {
  const QUERY = { scenario: 'empty', onboarded: false };

  test('shows "Larger text" and the statement on a small phone', async ({
    page,
  }) => {
    const app = await openOnPhone(page, SMALL_PHONE, QUERY);

    await expectOnFirstScreen(app.findControl('switch', 'Larger text'));
    await expectOnFirstScreen(page.getByText(/not a medical device/));
  });

  for (const phone of [SMALL_PHONE, STANDARD_PHONE]) {
    test(`keeps its switch in position at width ${phone.viewport.width}`, async ({
      page,
    }) => {
      const app = await openOnPhone(page, phone, QUERY);
      const textSwitch = app.findControl('switch', 'Larger text');
      const bounds = await textSwitch.boundingBox();

      await app.pressElement(textSwitch);

      await expect(page.getByText('Larger text')).toHaveCSS(
        'font-size',
        '26px',
      );
      expect(await textSwitch.boundingBox()).toEqual(bounds);
    });
  }
});
