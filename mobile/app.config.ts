import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

// The deep teal of `constants/theme.ts`, which a config file cannot import.
const BRAND = '#134E4A';

const asset = (name: string) => join(__dirname, 'assets', name);

// Only Android needs one. Without it, maps there show markers and routes but no streets.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

// The folder with Firebase's two files. Without it, the app is built without Crashlytics.
const firebaseDir = process.env.GOOGLE_SERVICES_DIR;
const firebaseFile = (name: string) => (firebaseDir ? join(firebaseDir, name) : undefined);
const crashlyticsPlugins: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Tallyrun',
  slug: 'tallyrun',
  scheme: 'tallyrun',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: {
    bundleIdentifier: 'app.tallyrun',
    supportsTablet: true,
    googleServicesFile: firebaseFile('GoogleService-Info.plist'),
  },
  android: {
    package: 'app.tallyrun',
    googleServicesFile: firebaseFile('google-services.json'),
    adaptiveIcon: {
      foregroundImage: asset('mark.png'),
      monochromeImage: asset('mark.png'),
      backgroundColor: BRAND,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: BRAND },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: asset('mark.png'), imageWidth: 220, backgroundColor: BRAND }],
    [
      'expo-camera',
      {
        cameraPermission: 'Tallyrun uses the camera for proof of delivery, receipts and documents.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tallyrun lets you pick a proof, receipt or document from your photos.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'During a shift, Tallyrun shows your route and tells the owner where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: asset('mark.png'), color: BRAND }],
    ...(firebaseDir ? crashlyticsPlugins : []),
  ],
  extra: {
    hasCrashlytics: Boolean(firebaseDir),
    hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey),
  },
  experiments: { reactCompiler: true },
};

export default config;
