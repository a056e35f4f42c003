// The player of the games in which one press on a choice ends the turn.

/** Returns the locator of the first basket or answer. */
const findPressTarget = page =>
  page
    .getByRole('button', {
      name: /^(?!(Pause|Next|Show me|More)$)/,
      disabled: false,
    })
    .first();

const answerTurn = async app => {
  if (!(await app.findControl('button', 'Next').isVisible())) {
    await app.pressElement(findPressTarget(app.page));
  }
};

module.exports = { answerTurn, findPressTarget };
