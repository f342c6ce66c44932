import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.sayback';

const config: ExpoConfig = {
  name: 'Sayback',
  slug: 'sayback',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID, allowBackup: false },
  plugins: [],
};

export default config;
