const fs = require('node:fs');

/**
 * Every screen and state of the app. Each file here exports a list of flows,
 * `{ name, query, run }`, and `run(app)` walks through the flow's states.
 */
const FLOWS = fs
  .readdirSync(__dirname)
  .filter(fileName => fileName.endsWith('.js') && fileName !== 'index.js')
  .flatMap(fileName => require(`./${fileName}`));

module.exports = { FLOWS };
