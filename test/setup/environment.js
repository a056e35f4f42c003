const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds the global `setTimeZone`. A test's own `process.env` is only a copy. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
