import Constants from 'expo-constants';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCES, LANGUAGE_PREFERENCES, type Language } from '../../domain/settings/settings';
import { useAppStore } from '../../hooks/useStores';
import { AppText } from '../ui/AppText';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { StorageRow } from './StorageRow';

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

/** Each language is named in itself, so that its speakers find it in any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  ja: '日本語',
  es: 'Español',
};

export function AppGroup(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useAppStore('settings', (state) => state);

  return (
    <SettingsGroup title={t('settings.app')}>
      <ChoiceRow
        label={t('settings.appearance')}
        values={APPEARANCES}
        selectedValue={settings.appearance}
        describeValue={(appearance) => ({
          label: t(`settings.appearances.${appearance}`),
          icon: APPEARANCE_ICONS[appearance],
        })}
        onSelect={(appearance) => updateSettings({ appearance })}
      />
      <ChoiceRow
        label={t('settings.language')}
        values={LANGUAGE_PREFERENCES}
        selectedValue={settings.language}
        describeValue={(language) => ({
          label: language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language],
        })}
        onSelect={(language) => updateSettings({ language })}
      />
      <StorageRow />
      <SettingsRow label={t('settings.version')}>
        <AppText variant="value" color="textSecondary">
          {Constants.expoConfig?.version}
        </AppText>
      </SettingsRow>
    </SettingsGroup>
  );
}
