const { waitForAnswerPhase } = require('./span');

const answerTurn = async app => {
  await waitForAnswerPhase(app);
  await app.pressButton(/, empty$/);
  await app.pressButton('Done');
};

const findPressTarget = (page, pressIndex) =>
  pressIndex % 3 === 2
    ? page.getByRole('button', { name: 'Done' })
    : page.getByRole('button', { name: /^Row/ }).nth(pressIndex % 9);

module.exports = { answerTurn, findPressTarget };
