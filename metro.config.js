const createMetroConfig = require('./createMetroConfig');

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/]+$/;

/** Only the web build can default to its own origin, and both phone platforms block plain HTTP in a release. */
function assertApiUrl({ dev, platform }) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (dev || platform === 'web' || HTTPS_ORIGIN_PATTERN.test(apiUrl)) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's https:// origin, with no path or trailing slash, for a release ${platform} build; received "${apiUrl}"`,
  );
}

const config = createMetroConfig(__dirname);

const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  assertApiUrl(options);
  return getTransformOptions(entryPoints, options, getDependencies);
};

// Metro caches modules with these values inlined, and would otherwise ship those of an earlier build.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

module.exports = config;
