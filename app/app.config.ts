import type { ExpoConfig } from 'expo/config';

const APP_ID = 'social.jiujitsu.app';

const config: ExpoConfig = {
  name: 'Jiu Jitsu Social',
  slug: 'jiu-jitsu-social',
  scheme: 'jiujitsusocial',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // iOS tells an app the device's language only if it is listed here.
    infoPlist: { CFBundleLocalizations: ['en', 'pt-BR', 'es', 'fr', 'de', 'it', 'ru', 'ja', 'ko', 'zh-Hans', 'ar'] },
  },
  android: { package: APP_ID, adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#8D6E63' } },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your profile or your academy.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Find athletes and academies near you, and check in to classes.' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
  ],
};

export default config;
