const { env } = require('node:process');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
const serverUrl = env.EXPO_PUBLIC_SERVER_URL ?? '';

// The address is written into the code, so what was cached for another one must not be used.
config.cacheVersion += serverUrl;

config.transformer.minifierPath = require.resolve('./minify');

const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, build, ...rest) => {
  // Phones refuse plain HTTP in a release, and have no page whose address they could fall back on.
  if (!build.dev && build.platform !== 'web' && !/^https:\/\/\S*[^\s/]$/.test(serverUrl)) {
    throw new Error(
      'A release for phones needs its server. Set EXPO_PUBLIC_SERVER_URL to an https address ' +
        'with no slash at its end, such as https://tallyrun.example.com.',
    );
  }
  return getTransformOptions(entries, build, ...rest);
};

module.exports = config;
