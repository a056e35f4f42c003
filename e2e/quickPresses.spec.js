const { expect, test } = require('@playwright/test');
const { findCard } = require('./players/memoryMatch');
const { waitForAnswerPhase } = require('./players/span');
const { openTouchApp } = require('./touches');

test.use({ viewport: { width: 360, height: 640 } });

const startGame = async (page, gameName) => {
  const app = await openTouchApp(page, { scenario: 'level10', textScale: 1.6 });
  await app.openTab('Games');
  await app.pressButton(new RegExp(`^${gameName},`));
  await app.pressButton('Start');
  return app;
};

const pressEach = async (app, names, gapMs) => {
  for (const name of names) {
    await app.findControl('button', name).click();
    await app.advanceTime(gapMs);
  }
};

/** Presses two adjacent cells of a row 30 pt and 300 ms apart. */
const pressSharedEdge = async (app, leftCell, rightCell) => {
  const left = await app.findCenter(leftCell);
  const right = await app.findCenter(rightCell);
  for (const offset of [-15, 15]) {
    await app.pressPoint({ x: (left.x + right.x) / 2 + offset, y: right.y });
    await app.advanceTime(300);
  }
};

test('the keypad loses no quick press', async ({ page }) => {
  const app = await startGame(page, 'Number Sequence');
  await waitForAnswerPhase(app);

  await pressSharedEdge(
    app,
    app.findControl('button', '1'),
    app.findControl('button', '2'),
  );
  await pressEach(app, ['6', '3', '6', '9', '0', 'Undo', 'Undo', '8'], 120);

  await expect(
    app.findControl('img', 'Your answer: 1, 2, 6, 3, 6, 8'),
  ).toBeVisible();
});

test('the cards lose no quick press', async ({ page }) => {
  const app = await startGame(page, 'Memory Match');
  const expectFaceUp = index =>
    expect(findCard(page, index)).not.toHaveAccessibleName(/face down/);

  await pressSharedEdge(app, findCard(page, 0), findCard(page, 1));
  await expectFaceUp(1);

  for (const index of [2, 3, 7, 6]) {
    await pressEach(app, [new RegExp(`^Card ${index + 1},`)], 120);
    await expectFaceUp(index);
  }
});

test('the month arrows and steppers lose no quick press', async ({ page }) => {
  const app = await openTouchApp(page, { scenario: 'empty' });
  await app.openTab('Memory Tools');
  await app.pressButton(/^Health/);
  await app.pressControl('radio', 'Appointments');
  await app.pressButton('Add an appointment');

  await app.pressButton('Choose a day');
  await pressEach(app, Array(3).fill('Next month'), 120);
  await expect(app.findControl('heading', 'April 2027')).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton('Choose a time');
  await pressEach(app, Array(5).fill('Minute later'), 120);
  await expect(app.findControl('textbox', 'Minute')).toHaveValue('25');
});
