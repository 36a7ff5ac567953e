const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');

/** Bundles for a browser. It swaps React Native's renderer, and no module of the app. */
module.exports = mergeConfig(phoneConfig, {
  reporter: { update() {} },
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
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
