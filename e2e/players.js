// Players that finish one turn of each game through its screen.
const { expect } = require('@playwright/test');

const CATEGORY_NAMES =
  /^(Animals|Clothes|Fruit|Music|Sports|Tools|Vegetables|Vehicles)$/;

const findPrompt = (app, name) => app.page.getByRole('heading', { name });

/** Advances the clock through a showing phase. */
const waitForAnswerPhase = app =>
  expect(async () => {
    await app.advanceTime(12_000);
    expect(await findPrompt(app, /^(Tap|Enter) the/).isVisible()).toBe(true);
  }).toPass({ intervals: [10] });

const findCard = (app, index) =>
  app.page.getByRole('button', { name: `Card ${index + 1},` });

/** Turns over each card once, and matches a pair as soon as both are known. */
const matchAllCards = async app => {
  await findCard(app, 0).waitFor();
  const cardCount = await app.page
    .getByRole('button', { name: /^Card / })
    .count();
  const names = [];
  for (let index = 0; index < cardCount; index++) {
    await app.pressElement(findCard(app, index));
    names.push(
      (await findCard(app, index).getAttribute('aria-label')).split(', ')[1],
    );
    const partnerIndex = names.indexOf(names[index]);
    for (const pairIndex of partnerIndex < index ? [partnerIndex, index] : []) {
      if (await findCard(app, pairIndex).isEnabled()) {
        await app.pressElement(findCard(app, pairIndex));
      }
    }
  }
};

const tapColors = async app => {
  for (
    let tapCount = 0;
    await findPrompt(app, /^Tap the colors/).isVisible();
    tapCount++
  ) {
    await app.pressButton(tapCount % 2 === 0 ? 'Red' : 'Blue');
  }
};

const pressFirstBin = app =>
  app.pressElement(app.findControl('button', CATEGORY_NAMES).first());

/** Answers the current turn, mostly by guessing, and so ends on its feedback. */
const ANSWER_FUNCTIONS = {
  'Memory Match': matchAllCards,
  'Color Sequence': tapColors,
  'Category Sort': pressFirstBin,
};

/** Plays one of a new user's first three games, from its instructions to its result. */
const playGame = async app => {
  await app.findControl('button', 'Start').waitFor();
  const answerTurn =
    ANSWER_FUNCTIONS[await app.page.getByRole('heading').textContent()];
  await app.pressButton('Start');

  while (await app.findControl('button', 'Pause').isVisible()) {
    if (await app.findControl('button', "I'm ready").isVisible()) {
      await app.pressButton("I'm ready");
      await waitForAnswerPhase(app);
    }
    await answerTurn(app);
    if (await app.findControl('button', 'Next').isVisible()) {
      await app.pressButton('Next');
    } else {
      await app.advanceTime(1200);
      await findPrompt(app, /^That's right/).waitFor({ state: 'hidden' });
    }
  }
};

module.exports = {
  findCard,
  matchAllCards,
  playGame,
  pressFirstBin,
  tapColors,
  waitForAnswerPhase,
};
