import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import i18next from 'i18next';
import type { ComponentType } from 'react';

import { resolveLanguage, type Language, type Settings } from '../domain/settings/settings';
import { initializeI18n } from '../i18n/initializeI18n';
import type { Services } from '../services/Services';
import { createStartupStore, type StartupStore } from '../stores/startupStore';
import { AppRoot } from './AppRoot';

interface App {
  RootComponent: ComponentType;
  startupStore: StartupStore;
}

function getLanguage(preference: Settings['language']): Language {
  const deviceLanguageCodes = getLocales().map((locale) => locale.languageCode);
  return resolveLanguage(preference, deviceLanguageCodes);
}

/** Starts the stores at once and outside React, so that playback outlives the screens. */
export function createApp(services: Services): App {
  void preventAutoHideAsync();
  const startupStore = createStartupStore(services);

  function applyLanguage(): void {
    const language = getLanguage(startupStore.getState().language);
    if (language !== i18next.language) void i18next.changeLanguage(language);
  }

  initializeI18n(getLanguage('system'));
  startupStore.subscribe(applyLanguage);
  // Android changes the system language without restarting the app.
  services.appLifecycle.addListener(applyLanguage);
  void startupStore.getState().startApp();

  return {
    RootComponent: () => <AppRoot services={services} startupStore={startupStore} />,
    startupStore,
  };
}
