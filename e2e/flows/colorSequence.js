const { createSpanFlows } = require('../createSpanFlows');

module.exports = createSpanFlows(
  'colorSequence',
  (app, colorName) => app.pressButton(colorName),
  { isUnscrolled: true },
);
