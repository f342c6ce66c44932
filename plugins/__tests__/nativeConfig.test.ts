import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const INTROSPECTION_TIMEOUT_MS = 180_000;

let config;
let infoPlist;
let manifest;
let application;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  config = JSON.parse(output);
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
  application = manifest.application[0];
}, INTROSPECTION_TIMEOUT_MS);

const getName = (element) => element.$['android:name'];

function getPermissionNames({ isRemoved }) {
  return manifest['uses-permission']
    .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
    .map((permission) => getName(permission).replace('android.permission.', ''))
    .sort();
}

describe('iOS', () => {
  test('audio is the only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('the microphone prompt has a text in each supported locale', () => {
    const localesWithPrompt = Object.keys(config.locales).filter(
      (locale) => config.locales[locale].ios.NSMicrophoneUsageDescription,
    );

    expect(localesWithPrompt).toEqual(['en', 'zh-Hans', 'ja', 'es']);
    expect(infoPlist.CFBundleLocalizations).toEqual(localesWithPrompt);
  });

  test('audio, video, WebVTT and SRT files open in the app', () => {
    const [subripType] = infoPlist.UTImportedTypeDeclarations;

    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      'public.audio',
      'public.movie',
      'org.w3.webvtt',
      subripType.UTTypeIdentifier,
    ]);
  });

  test('an opened file arrives as a copy', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('Android', () => {
  test('the foreground service has the media playback type', () => {
    const service = application.service.find(
      (candidate) => getName(candidate) === 'app.notifee.core.ForegroundService',
    );

    expect(service.$).toMatchObject({
      'android:foregroundServiceType': 'mediaPlayback',
      'tools:replace': 'android:foregroundServiceType',
    });
  });

  test('the app manifest requests only the permissions in use', () => {
    expect(getPermissionNames({ isRemoved: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test.each([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'WRITE_SETTINGS',
  ])('no library can add the permission %s', (permissionName) => {
    expect(getPermissionNames({ isRemoved: true })).toContain(permissionName);
  });

  test('app data stays out of backups and device transfers', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('%s accepts media and subtitles', (actionName) => {
    const mimeTypes = application.activity[0]['intent-filter']
      .filter((filter) => getName(filter.action[0]) === `android.intent.action.${actionName}`)
      .flatMap((filter) => filter.data.map((data) => data.$['android:mimeType']));

    expect(mimeTypes).toEqual(
      expect.arrayContaining(['audio/*', 'video/*', 'application/x-subrip', 'text/vtt']),
    );
  });
});
