const { execFileSync } = require('node:child_process');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');

/** Compiles the classes as Metro does for the phone. `installStyles.js` loads them. */
module.exports = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  process.env.COMPILED_STYLES = JSON.stringify(
    cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    }),
  );
};
