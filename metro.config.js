const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { Terminal, TerminalReporter } = require('metro');

const { createPreviewMiddleware } = require('./dev/previewMiddleware');

const WEB_RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/Libraries/Image/AssetRegistry', 'react-native-web/dist/modules/AssetRegistry'],
]);

const IGNORED_DIRECTORIES = ['build', 'screenshots'];

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') return context.resolveRequest(context, moduleName, platform);
  return context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    WEB_RENDERER_MODULES.get(moduleName) ?? moduleName,
    platform,
  );
}

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

function createReporter() {
  const terminal = new Terminal(process.stdout);
  const reporter = new TerminalReporter(terminal);
  return {
    update(event) {
      reporter.update(event);
      if (event.type === 'server_listening') {
        terminal.log(`Preview: http://localhost:${event.port}/`);
      }
    },
  };
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  reporter: createReporter(),
  resolver: {
    platforms: ['ios', 'web'],
    blockList: [
      defaultConfig.resolver.blockList,
      IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
    resolveRequest,
  },
  server: { enhanceMiddleware: createPreviewMiddleware },
});
