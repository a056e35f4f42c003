const { expect, test } = require('@playwright/test');
const { openApp } = require('./openApp');
const { findBaskets } = require('./players/categorySort');

const startGame = async (page, query) => {
  const app = await openApp(page, { scenario: 'empty', ...query });
  await app.openTab('Games');
  await app.pressButton(/^Category Sort/);
  await app.pressButton('Start');
  const { item, ...baskets } = await findBaskets(app);
  const card = page.getByText(item, { exact: true });

  const dragCardTo = async target => {
    await card.dragTo(target, { steps: 10, force: true });
    await page.clock.runFor(400);
  };
  await page.clock.runFor(100);
  return { ...baskets, card, dragCardTo };
};

test('dragging the card onto its basket is a correct answer', async ({
  page,
}) => {
  const { correctBasket, dragCardTo } = await startGame(page);

  await dragCardTo(correctBasket);

  await expect(page.getByText("That's right")).toBeVisible();
});

test('dragging the card onto another basket is a miss', async ({ page }) => {
  const { otherBasket, dragCardTo } = await startGame(page);

  await dragCardTo(otherBasket);

  await expect(page.getByText('Good try')).toBeVisible();
});

test('a card dropped outside the baskets slides back unanswered', async ({
  page,
}) => {
  const { card, correctBasket, dragCardTo } = await startGame(page);
  const startBox = await card.boundingBox();

  await dragCardTo(page.getByText('Where does this go?'));

  await expect(correctBasket).toBeEnabled();
  expect(await card.boundingBox()).toEqual(startBox);
});

test('a sorted card travels into its basket', async ({ page }) => {
  const { card, correctBasket } = await startGame(page);
  const basketBox = await correctBasket.boundingBox();

  await correctBasket.click();
  await page.clock.runFor(800);

  const { x, y, width } = await card.boundingBox();
  expect(x + width / 2).toBeCloseTo(basketBox.x + basketBox.width / 2, -1);
  expect(y).toBeGreaterThan(basketBox.y);
});

test('with reduced motion a sorted card does not move', async ({ page }) => {
  const { card, correctBasket } = await startGame(page, {
    isReduceMotionEnabled: true,
  });
  const startBox = await card.boundingBox();

  await correctBasket.click();
  await page.clock.runFor(800);

  expect(await card.boundingBox()).toEqual(startBox);
});
