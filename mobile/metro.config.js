const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { trimFonts } = require('./plugins/trimFonts');

const isDropdown = (path) => path.includes('react-native-element-dropdown');

// Every way of bundling reads this file: export, the development server, Gradle and Xcode.
const makeConfig = async () => {
  const config = getDefaultConfig(__dirname);
  const trimmed = await trimFonts(join(__dirname, 'assets', 'trimmed'));
  const trimmedCopy = (path) => trimmed.get(path) ?? path;

  config.resolver.resolveRequest = (context, name, platform) => {
    // Development keeps the whole fonts, so that an icon can be added while the server runs.
    if (context.dev) return context.resolveRequest(context, name, platform);
    if (name === 'lodash' && isDropdown(context.originModulePath)) {
      return { type: 'sourceFile', filePath: require.resolve('./plugins/lodashForDropdown') };
    }
    const found = context.resolveRequest(context, name, platform);
    if (found.filePaths) return { ...found, filePaths: found.filePaths.map(trimmedCopy) };
    return found.filePath ? { ...found, filePath: trimmedCopy(found.filePath) } : found;
  };
  return config;
};

module.exports = makeConfig();
