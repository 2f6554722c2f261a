import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const BRAND_RED = '#cc0000';
const APP_ID = 'app.arduinopincontrol';

// Expo's template and libraries ask for these, and Bluetooth needs none.
const UNNEEDED = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'];
// A development build reaches Metro over the network.
const NETWORK = ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CHANGE_WIFI_MULTICAST_STATE'];

const isRelease = process.env.NODE_ENV === 'production';

const config: ExpoConfig = {
  name: 'Arduino Pin Control',
  slug: 'arduino-pin-control',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/mark.png', backgroundColor: BRAND_RED },
    blockedPermissions: [...UNNEEDED, ...(isRelease ? NETWORK : [])].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: './src/assets/icon.png', output: 'single' },
  plugins: [
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Bluetooth is used to find your Arduino’s module and control its pins.',
      },
    ],
    // iOS 27 ends an app at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './src/assets/mark.png', imageWidth: 220, backgroundColor: BRAND_RED }],
  ],
};

// The app is in English. Mirrored for the phone's language, a slider would be drawn against its value.
// iOS mirrors only an app that has a right-to-left translation.
const withLeftToRight: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });

export default withLeftToRight(config);
