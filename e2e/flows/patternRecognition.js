const { createSpanFlows } = require('../createSpanFlows');

module.exports = createSpanFlows(
  'patternRecognition',
  (app, cell) => app.pressButton(`${cell}, empty`),
  { isUnscrolled: true },
);
