const DEVELOPMENT_PATH_PATTERNS = [
  /^(dev|test)\//,
  /(^|\/)node_modules\/(react-native-web|sql\.js)\//,
];

const isDevelopmentSource = sourcePath => {
  const posixPath = sourcePath.replaceAll('\\', '/');
  return DEVELOPMENT_PATH_PATTERNS.some(pattern => pattern.test(posixPath));
};

/** Returns the project-relative `sourcePaths` that must not be in a phone bundle. */
const findDevelopmentSources = sourcePaths =>
  sourcePaths.filter(isDevelopmentSource);

module.exports = { findDevelopmentSources };
