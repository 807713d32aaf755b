const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const withEagerCompilation = require('./withEagerCompilation');

/** Shared by the release entry and the dev entry, which are separate Expo projects. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Evaluates each module at its first use, which keeps heavy libraries out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(withEagerCompilation(config), {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    // The default of 14 would make every Tailwind spacing smaller on phones than on the web.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
