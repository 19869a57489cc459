import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import lock from '../../package-lock.json';

const ROOT = join(__dirname, '../..');

const expo = (...args) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: join(ROOT, 'mobile'),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** What `expo prebuild` would write. */
const prebuilt = () => JSON.parse(expo('config', '--type', 'introspect', '--json'));

/** Firebase is linked only in a build that has its files. */
const permissionsOfLibraries = () =>
  Object.keys(lock.packages)
    .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file) && !file.includes('firebase'))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?name="(.*?)"/g),
    ])
    .map(([, name]) => name);

if (Platform.OS === 'android') {
  test('Android is asked only for the permissions that the app uses', () => {
    const own = prebuilt()._internal.modResults.android.manifest.manifest['uses-permission'];
    const merged = new Set(permissionsOfLibraries());
    for (const { $: permission } of own) {
      merged[permission['tools:node'] === 'remove' ? 'delete' : 'add'](permission['android:name']);
    }
    expect([...merged].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });
} else {
  test('iOS is asked only for what the app uses, with a reason in each language', () => {
    const { ios, locales } = prebuilt();
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(reasons)).toEqual(locales.en.ios);
    expect(Object.keys(locales.es.ios)).toEqual(Object.keys(locales.en.ios));
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
    expect(ios.entitlements).toEqual({});
  });
}

test('a release without a server address is refused as it is built', () => {
  expect(() => expo('export', '--platform', Platform.OS, '--output-dir', '.expo/refused')).toThrow(
    'Set EXPO_PUBLIC_SERVER_URL',
  );
});
