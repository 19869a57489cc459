import Constants from 'expo-constants';
import type { CrashReporter } from '../device';

/** Firebase Crashlytics, in a build that was given its files. It is sent crashes and nothing else. */
export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return { report: console.error };

  // Starting it installs its handler for errors that nothing catches.
  const started = import('@react-native-firebase/crashlytics').then(
    ({ getCrashlytics, recordError }) => ({ crashlytics: getCrashlytics(), recordError }),
  );
  return {
    report: (error) =>
      void started.then(({ crashlytics, recordError }) => recordError(crashlytics, error)),
  };
}
