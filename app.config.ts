import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.velotrend';

/** Colours of src/theme/tokens.ts, which Expo's config loader cannot import. */
const NIGHT = '#0E1524';
const NAVY = '#172033';
const BLUE = '#2F59D6';

const LOCATION_REASON =
  'Velotrend uses your precise location to show your speed, distance and elevation, and to record your ride while the screen is locked.';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

const config: ExpoConfig = {
  name: 'Velotrend',
  slug: 'velotrend',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BLUE,
  // The scheme follows the sun, which the system cannot know at launch. Starting dark in both of
  // its modes means that a night start never flashes white.
  backgroundColor: NIGHT,
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // For beeps while locked. expo-audio's own switch would also add a media service on Android.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager delivers fixes as persisted jobs, and crashes without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        // A ride starts with the app in front, so "while using" covers it in the background too.
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, and Apple refuses an upload that gives no reason for it.
        motionUsagePermission: 'Velotrend works from GPS alone and does not read motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    // Otherwise Android lays a scrim in the phone's own scheme, not the app's, under its buttons.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: NIGHT },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    '@react-native-vector-icons/ionicons',
  ],
  extra: {
    // Google's view crashes or stays blank without a key, so the app must know before it mounts one.
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

export default config;
