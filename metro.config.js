const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');

const DEV_SERVER_URL = 'http://127.0.0.1:8000';
const UNWATCHED_DIRECTORIES = ['build', 'server', 'test-results'];

const defaultConfig = getDefaultConfig(__dirname);

function assertReleaseApiUrl(apiUrl = '') {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build needs TILLDAY_API_URL to be an https:// URL; received "${apiUrl}". See docs/release.md.`,
    );
  }
}

/** Every debug build reaches Metro, but a phone does not reach this computer's loopback interface. */
function addDevServerProxy(metroMiddleware) {
  const proxyMiddleware = createProxyMiddleware({
    target: DEV_SERVER_URL,
    // Metro listens on the local network, so the development-only routes are not forwarded.
    pathFilter: ['/auth/', '/account'],
  });
  return (request, response, next) =>
    proxyMiddleware(request, response, () =>
      metroMiddleware(request, response, next),
    );
}

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName);
  return new RegExp(`^${RegExp.escape(directoryPath)}([/\\\\]|$)`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these variables, so a changed value must invalidate the transform cache.
  cacheVersion: JSON.stringify([
    process.env.TILLDAY_API_URL,
    process.env.TILLDAY_APPLE_SERVICE_ID,
    process.env.TILLDAY_APPLE_REDIRECT_URI,
  ]),
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
  server: { enhanceMiddleware: addDevServerProxy },
  transformer: {
    getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) {
        assertReleaseApiUrl(process.env.TILLDAY_API_URL);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependenciesOf,
      );
    },
  },
});
