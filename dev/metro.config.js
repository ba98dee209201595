// Selects the web renderer for the preview. It replaces no module of the app.
const { mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(require('../metro.config'), {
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
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  reporter: {
    update: event => event.type === 'bundling_error' && console.error(event.error.message),
  },
});
