const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspaceRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(workspaceRoot, 'node_modules'), path.join(workspaceRoot, 'contract')],
  // Babel inlines EXPO_PUBLIC_SERVER_URL, so a new value must invalidate the transform cache.
  cacheVersion: `server-url:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`,
  server: {
    // A debug build requests each `import()` as a separate bundle. The `expo` package replaces the
    // loader of those bundles with one that throws unless Expo CLI serves them.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
});
