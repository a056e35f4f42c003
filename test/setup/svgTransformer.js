const { transform } = require('@svgr/core');
const babelTransformer = require('babel-jest').default.createTransformer();

module.exports = {
  process: (source, filePath, options) =>
    babelTransformer.process(
      transform.sync(source, { native: true, plugins: ['@svgr/plugin-jsx'] }),
      `${filePath}.jsx`,
      options,
    ),
};
