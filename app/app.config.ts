import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'social.jiujitsu.app';

/** What iOS says when it asks for a permission, in each of the app's languages. Android words its own prompts. */
const PROMPTS_FOLDER = join(__dirname, 'prompts');
const PROMPTS: Record<string, Record<string, string>> = Object.fromEntries(
  readdirSync(PROMPTS_FOLDER).map((file) => [
    basename(file, '.json'),
    JSON.parse(readFileSync(join(PROMPTS_FOLDER, file), 'utf8')),
  ]),
);

/**
 * Android's template follows the device's dark mode and shows Expo's placeholder logo at launch. Expo changes
 * these only through two libraries that the app does not have.
 */
function withLightAndroidTheme(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (mod) => {
    const appTheme = mod.modResults.resources.style?.find(({ $ }) => $.name === 'AppTheme');
    if (appTheme) appTheme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: { name: 'Theme.App.SplashScreen', parent: 'AppTheme' },
      name: 'android:windowBackground',
      value: '@android:color/white',
    });
    return mod;
  });
}

const config: ExpoConfig = {
  name: 'Jiu Jitsu Social',
  slug: 'jiu-jitsu-social',
  scheme: 'jiujitsusocial',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  locales: Object.fromEntries(Object.entries(PROMPTS).map(([language, prompts]) => [language, { ios: prompts }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // iOS tells an app the device's language only if it is listed here.
    infoPlist: { CFBundleLocalizations: Object.keys(PROMPTS), ...PROMPTS.en },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#8D6E63' },
    // The system's photo picker needs no access to storage.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    // The motion prompt is never shown. It stays because expo-location links Core Motion, and the App Store refuses
    // a build that does so without one: https://github.com/expo/expo/issues/49319
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
  ],
};

export default withLightAndroidTheme(config);
