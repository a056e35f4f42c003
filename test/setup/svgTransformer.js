// Each picture is an empty component of its own. Its hundreds of shapes would
// slow every query by role, and the browser tests draw them.
module.exports = {
  process: () => ({ code: 'module.exports = () => null;' }),
};
