const { expect, test } = require('@playwright/test');
const { openApp } = require('./openApp');

// With the driver's seed, the first item is a ship.
const dragFirstItem = async (page, target) => {
  const app = await openApp(page, { scenario: 'empty' });
  await app.openTab('Games');
  await app.pressButton(/^Category Sort/);
  await app.pressButton('Start');
  await page.getByText('Ship').dragTo(target, { steps: 10, force: true });
  await app.advanceTime(100);
  await app.advanceTime(100);
};

test('dragging the card onto a bin sorts it', async ({ page }) => {
  await dragFirstItem(page, page.getByRole('button', { name: 'Vehicles' }));

  await expect(page.getByText("That's right")).toBeVisible();
});

test('dropping the card outside the bins is not an answer', async ({
  page,
}) => {
  await dragFirstItem(page, page.getByText('Where does this go?'));

  await expect(page.getByRole('button', { name: 'Vehicles' })).toBeEnabled();
});
