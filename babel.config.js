const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies its newer helpers into every module.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
    'nativewind/babel',
  ],
};
