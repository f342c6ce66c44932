import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.sayback';
const BACKGROUND_COLORS = { light: '#F4EFE3', dark: '#0E0D10' };

const MICROPHONE_USAGE_BY_LOCALE = {
  en: 'Sayback records you saying a sentence so that you can compare it with the original. Recordings stay on this device.',
  'zh-Hans': 'Sayback 会录下你跟读的句子，方便你与原声对比。录音只保存在本设备上。',
  ja: 'お手本と聞き比べられるよう、Saybackがあなたの声を録音します。録音はこのデバイスにのみ保存されます。',
  es: 'Sayback te graba diciendo una frase para que puedas compararla con el original. Las grabaciones se quedan en este dispositivo.',
};

/** Android file managers report subtitles and some media under the generic types. */
const INCOMING_MIME_TYPES = [
  'audio/*',
  'video/*',
  'application/ogg',
  'application/x-subrip',
  'text/vtt',
  'application/octet-stream',
].map((mimeType) => ({ mimeType }));

const SUBRIP_TYPE_IDENTIFIER = `${APPLICATION_ID}.subrip`;

/** Added by the Expo template, expo-brightness, expo-file-system, expo-video and notifee. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
];

const REQUIRED_REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: '1',
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Audio, video and subtitles',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [
          'public.audio',
          'public.movie',
          'org.w3.webvtt',
          SUBRIP_TYPE_IDENTIFIER,
        ],
      },
    ],
    // iOS declares no type for SRT.
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: SUBRIP_TYPE_IDENTIFIER,
        UTTypeDescription: 'SubRip subtitles',
        UTTypeConformsTo: ['public.plain-text'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['srt'],
          'public.mime-type': ['application/x-subrip'],
        },
      },
    ],
    // iOS copies each opened file into Documents/Inbox.
    LSSupportsOpeningDocumentsInPlace: false,
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS_BY_API_CATEGORY).map(
      ([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      }),
    ),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  versionCode: 1,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/generated/adaptive-icon.png',
    monochromeImage: './assets/generated/monochrome-icon.png',
    backgroundColor: '#D39A26',
  },
  blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  intentFilters: [
    { action: 'VIEW', category: 'DEFAULT', data: [{ scheme: 'content' }, ...INCOMING_MIME_TYPES] },
    { action: 'SEND', category: 'DEFAULT', data: INCOMING_MIME_TYPES },
    { action: 'SEND_MULTIPLE', category: 'DEFAULT', data: INCOMING_MIME_TYPES },
  ],
};

const config: ExpoConfig = {
  name: 'Sayback',
  slug: 'sayback',
  scheme: 'sayback',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/generated/icon.png',
  // The Display service keeps a phone in portrait outside the video player.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(MICROPHONE_USAGE_BY_LOCALE).map(([locale, usage]) => [
      locale,
      { ios: { NSMicrophoneUsageDescription: usage } },
    ]),
  ),
  ios,
  android,
  plugins: [
    [
      'expo-audio',
      // The option would add expo-audio's own Android service. expo-video's option below adds the
      // iOS background mode for both players.
      { microphonePermission: MICROPHONE_USAGE_BY_LOCALE.en, enableBackgroundPlayback: false },
    ],
    ['expo-video', { supportsBackgroundPlayback: true }],
    [
      'expo-build-properties',
      // Gradle resolves the path against android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    ['expo-localization', { supportedLocales: Object.keys(MICROPHONE_USAGE_BY_LOCALE) }],
    [
      'expo-splash-screen',
      {
        image: './assets/generated/splash-light.png',
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: {
          image: './assets/generated/splash-dark.png',
          backgroundColor: BACKGROUND_COLORS.dark,
        },
      },
    ],
    './plugins/withDataExtractionRules.ts',
    './plugins/withDebugInternetPermission.ts',
    './plugins/withMediaPlaybackService.ts',
  ],
};

export default config;
