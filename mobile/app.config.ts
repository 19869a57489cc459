import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

// The deep teal of `constants/theme.ts`, which a config file cannot import.
const BRAND = '#134E4A';

const asset = (name: string) => join(__dirname, 'assets', name);

// Only Android needs one. Without it, maps there show markers and routes but no streets.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Tallyrun',
  slug: 'tallyrun',
  scheme: 'tallyrun',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: { bundleIdentifier: 'app.tallyrun', supportsTablet: true },
  android: {
    package: 'app.tallyrun',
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
  ],
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  experiments: { reactCompiler: true },
};

export default config;
