const { waitForAnswerPhase } = require('./span');

const PRESSED_NAMES = ['5', 'Undo', '8', 'Done'];

const answerTurn = async app => {
  await waitForAnswerPhase(app);
  await app.pressButton('7');
  await app.pressButton('Done');
};

const findPressTarget = (page, pressIndex) =>
  page.getByRole('button', {
    name: PRESSED_NAMES[pressIndex % PRESSED_NAMES.length],
    exact: true,
  });

module.exports = { answerTurn, findPressTarget };
