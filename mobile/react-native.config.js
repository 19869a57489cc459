const { env } = require('node:process');

// Firebase fails at start without its files, so a build that has none does not link it.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: env.GOOGLE_SERVICES_DIR
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
