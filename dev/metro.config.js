const { availableParallelism } = require('node:os');
const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('../metro.base.config');

const isDevelopment = process.env.NODE_ENV !== 'production';

module.exports = mergeConfig(baseConfig, {
  watchFolders: [baseConfig.projectRoot],
  // Metro's default leaves one of two cores idle.
  maxWorkers: availableParallelism(),
  server: {
    port: Number(process.env.PORT ?? 8090),
    rewriteRequestUrl: url =>
      url.replace(/\.bundle$/, `.bundle?platform=web&dev=${isDevelopment}`),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
});
