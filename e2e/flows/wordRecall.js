const { createSpanFlows } = require('../createSpanFlows');

module.exports = createSpanFlows('wordRecall', (app, word) =>
  app.pressControl('checkbox', word),
);
