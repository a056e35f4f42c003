const { expect, test } = require('@playwright/test');
const { GAMES, loadPlayer } = require('../players');
const { waitForAnswerPhase } = require('../players/span');
const { openTouchApp } = require('../touches');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
  { width: 360, height: 640 },
];

const checkControl = (app, role, name) =>
  app.expectOneAction(app.findControl(role, name).last());

const checkButtons = async (app, ...names) => {
  for (const name of names) {
    await checkControl(app, 'button', name);
  }
};

const checkTicks = async app => {
  await checkControl(app, 'checkbox', /^9:00\sAM, Metformin/);
  await checkControl(app, 'checkbox', /^9:00\sAM, Metformin/);
  await checkButtons(app, 'Remove', /^I took this now/, 'Yes, I took it');
  await checkControl(app, 'checkbox', /^Take a short walk/);
  await app.pressButton('History');
  await app.expectOneAction(app.findControl('button', /Lisinopril/).first());
  await checkButtons(app, 'Remove');
  await app.pressButton('Back');
};

const checkCalls = async app => {
  await checkButtons(app, 'Safety', 'Call Rosa Diaz');

  expect(await app.page.evaluate(() => window.device.dialedUrls)).toHaveLength(
    1,
  );
};

/** All editors share their delete button, so each of its variants is checked once. */
const checkEditors = async app => {
  await app.pressButton(/^Edit Rosa Diaz/);
  await checkButtons(app, 'Change photo', 'Remove photo');
  await checkButtons(app, 'Delete this contact', 'Delete');

  await app.openTab('Memory Tools');
  await app.pressButton(/^Health/);
  await app.pressButton(/^Alendronate/);
  await checkButtons(app, /^Remove 7:00/, 'Back', 'Leave');

  await app.pressControl('radio', 'Appointments');
  await app.pressElement(
    app.findControl('button', /^Physical therapy/).first(),
  );
  await checkButtons(app, 'Delete this appointment', /^Delete .*later/);
};

const checkGame = async (app, gameId, checkBoard) => {
  const findPiece = () => loadPlayer(gameId).findPressTarget(app.page, 0);
  await app.pressButton(new RegExp(`^${GAMES[gameId].name},`));
  await checkButtons(app, 'Start');
  await checkBoard(async () => app.expectOneAction(await findPiece()));
  await app.pressButton('Pause');
  await app.pressButton('Stop');
};

const checkGames = async app => {
  await app.openTab('Games');
  for (const gameId of ['wordRecall', 'numberSequence', 'patternRecognition']) {
    await checkGame(app, gameId, async checkPiece => {
      await waitForAnswerPhase(app);
      await checkPiece();
      await checkButtons(app, 'Done');
    });
  }
  await checkGame(app, 'colorSequence', async checkPiece => {
    await waitForAnswerPhase(app);
    await checkPiece();
  });
  for (const gameId of ['memoryMatch', 'categorySort']) {
    await checkGame(app, gameId, checkPiece => checkPiece());
  }
  for (const gameId of ['facesAndNames', 'objectRecall']) {
    await checkGame(app, gameId, async checkPiece => {
      while (await app.findControl('button', 'Next').isVisible()) {
        await checkButtons(app, 'Next');
      }
      await (gameId === 'facesAndNames'
        ? checkPiece()
        : checkButtons(app, 'Show me'));
    });
  }
};

const checkDeleteAllData = async app => {
  await app.openTab('Settings');
  await checkButtons(app, 'Delete all data', 'Continue', 'Delete everything');
};

for (const viewport of VIEWPORTS) {
  test(`a repeated press acts once at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    const app = await openTouchApp(page, {
      scenario: 'level1',
      textScale: 1.6,
      dialerStatus: 'opened',
    });

    await checkTicks(app);
    await checkCalls(app);
    await checkEditors(app);
    await checkGames(app);
    await checkDeleteAllData(app);

    expect(app.consoleErrors).toEqual([]);
  });
}
