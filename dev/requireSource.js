// Lets Node tools load the app's ES modules that import no React Native code.
const { createRequire } = require('node:module');
const path = require('node:path');
const vm = require('node:vm');
const { transformFileSync } = require('@babel/core');

const exportsByPath = new Map();

const evaluateModule = filePath => {
  const requirePackage = createRequire(filePath);
  const requireImport = specifier =>
    specifier.startsWith('.') || specifier.endsWith('.svg')
      ? requireSource(requirePackage.resolve(specifier))
      : requirePackage(specifier);
  const { code } = transformFileSync(filePath, {
    configFile: false,
    presets: [[require.resolve('@react-native/babel-preset'), { dev: false }]],
  });
  const moduleExports = {};
  vm.compileFunction(code, ['exports', 'require'], { filename: filePath })(
    moduleExports,
    requireImport,
  );
  return moduleExports;
};

/** `modulePath` is absolute or relative to the project. An SVG loads as its path. */
const requireSource = modulePath => {
  const filePath = require.resolve(path.resolve(__dirname, '..', modulePath));
  if (filePath.endsWith('.svg')) {
    return filePath;
  }
  if (!exportsByPath.has(filePath)) {
    exportsByPath.set(filePath, evaluateModule(filePath));
  }
  return exportsByPath.get(filePath);
};

module.exports = { requireSource };
