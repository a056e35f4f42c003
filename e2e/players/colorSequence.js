const { findAnswerPrompt, waitForAnswerPhase } = require('./span');

const findPressTarget = (page, pressIndex) =>
  page.getByRole('button', { name: pressIndex % 2 === 0 ? 'Red' : 'Blue' });

const answerTurn = async app => {
  await waitForAnswerPhase(app);
  for (let index = 0; await findAnswerPrompt(app).isVisible(); index++) {
    await app.pressElement(findPressTarget(app.page, index));
  }
};

module.exports = { answerTurn, findPressTarget };
