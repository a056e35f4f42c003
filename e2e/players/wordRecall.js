const { waitForAnswerPhase } = require('./span');

const answerTurn = async app => {
  await waitForAnswerPhase(app);
  await app.pressElement(
    app.page.getByRole('checkbox', { checked: false }).first(),
  );
  await app.pressButton('Done');
};

const findPressTarget = (page, pressIndex) =>
  pressIndex % 3 === 2
    ? page.getByRole('button', { name: 'Done' })
    : page.getByRole('checkbox').nth(pressIndex % 6);

module.exports = { answerTurn, findPressTarget };
