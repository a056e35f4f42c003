const { createSpanFlows } = require('../createSpanFlows');

module.exports = createSpanFlows('numberSequence', (app, digit) =>
  app.pressButton(digit),
);
