import type { ExpoConfig } from 'expo/config';

const APP_ID = 'travel.citystories.app';
const PAPER = '#F2EBDD';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const server = process.env.EXPO_PUBLIC_API_URL;
// The stores verify app links over HTTPS only.
const linkHost = server?.startsWith('https://') ? new URL(server).host : undefined;

export default {
  name: 'City Stories',
  slug: 'city-stories',
  version: '0.1.0',
  scheme: 'citystories',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    ['es', 'fr', 'de', 'it'].map((lang) => [lang, `./shared/i18n/native/${lang}.json`]),
  ),
  ios: { bundleIdentifier: APP_ID, associatedDomains: linkHost ? [`applinks:${linkHost}`] : [] },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PAPER },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/duel/', '/city/', '/story/'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Nearby shows the stories around you. Your position is never stored.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    'expo-localization',
    './plugins/withNotifee',
  ],
} satisfies ExpoConfig;
