import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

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

// What iOS shows when it asks for a permission.
const REASONS = {
  NSCameraUsageDescription:
    'Tallyrun uses the camera for proof of delivery, receipts and documents.',
  NSPhotoLibraryUsageDescription:
    'Tallyrun lets you pick a proof, receipt or document from your photos.',
  NSPhotoLibraryAddUsageDescription:
    'Tallyrun saves a proof or receipt to your photos when you ask it to.',
  NSLocationWhenInUseUsageDescription:
    'During a shift, Tallyrun shows your route and tells the owner where you are.',
};
const SPANISH_REASONS: typeof REASONS = {
  NSCameraUsageDescription:
    'Tallyrun usa la cámara para las pruebas de entrega, los recibos y los documentos.',
  NSPhotoLibraryUsageDescription:
    'Tallyrun te permite elegir una prueba, un recibo o un documento de tus fotos.',
  NSPhotoLibraryAddUsageDescription:
    'Tallyrun guarda una prueba o un recibo en tus fotos cuando se lo pides.',
  NSLocationWhenInUseUsageDescription:
    'Durante un turno, Tallyrun te muestra el camino y le dice al responsable dónde estás.',
};

/** Expo's plugins declare push and background fetch, whether or not an app uses them. */
const withoutUnusedCapabilities: ConfigPlugin = (app) => {
  const withoutPush = withEntitlementsPlist(app, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
};

const config: ExpoConfig = {
  name: 'Tallyrun',
  slug: 'tallyrun',
  scheme: 'tallyrun',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  locales: { en: { ios: REASONS }, es: { ios: SPANISH_REASONS } },
  ios: {
    bundleIdentifier: 'app.tallyrun',
    supportsTablet: true,
    infoPlist: REASONS,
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
    // A backup would copy customers' addresses to the courier's cloud, and bring back an old outbox.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: BRAND },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: asset('mark.png'), imageWidth: 220, backgroundColor: BRAND }],
    [
      'expo-camera',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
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

export default withoutUnusedCapabilities(config);
