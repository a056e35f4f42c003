// Runs the steps of a native release build that need no platform SDK.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');
const { buildReleaseBundle } = require('./buildReleaseBundle');
const { findDevelopmentSources } = require('./findDevelopmentSources');
const { PROJECT_ROOT, runReactNative } = require('./runCommand');

const BYTES_PER_MEGABYTE = 1_000_000;

const hasNativeCode = packageName =>
  fs
    .readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName))
    .some(name => ['android', 'apple', 'ios'].includes(name));

const checkAutolinking = platform => {
  const config = JSON.parse(runReactNative(['config']));
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Autolinking for platform=${platform} omits ${unlinkedPackages.join(', ')}`,
    );
  }
  console.log(`${platform}: ${nativePackages.length} native packages autolink`);
};

const checkCodegen = platform => {
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=build/codegen/${platform}`,
  ]);
  console.log(`${platform}: codegen succeeds`);
};

const checkReleaseBundle = platform => {
  const { bytecodeSizeBytes, sourcePaths } = buildReleaseBundle(platform);
  const developmentSources = findDevelopmentSources(sourcePaths);
  if (developmentSources.length > 0) {
    throw new Error(
      `The bundle for platform=${platform} contains development code:\n${developmentSources.join('\n')}`,
    );
  }
  const sizeMegabytes = (bytecodeSizeBytes / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(
    `${platform}: ${sourcePaths.length} modules compile to ${sizeMegabytes} MB of Hermes bytecode`,
  );
};

for (const platform of ['android', 'ios']) {
  checkAutolinking(platform);
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
