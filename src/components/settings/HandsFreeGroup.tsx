import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { SwitchRow } from '../ui/SwitchRow';
import { SettingsGroup } from './SettingsGroup';

const HANDS_FREE_OPTIONS = ['matchSentenceLength', 'handsFreeLoop', 'skipSilence'] as const;

export function HandsFreeGroup(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings, updatePracticeDefaults } = useAppStore(
    'settings',
    (state) => state,
  );

  return (
    <SettingsGroup title={t('settings.handsFree')}>
      <SwitchRow
        label={t('settings.playNextLesson')}
        description={t('settings.playNextLessonDescription')}
        isOn={settings.playNextLesson}
        onChange={(playNextLesson) => updateSettings({ playNextLesson })}
        style={styles.row}
      />
      {HANDS_FREE_OPTIONS.map((option) => (
        <SwitchRow
          key={option}
          label={t(`common.practice.${option}`)}
          description={t(`common.practice.${option}Description`)}
          isOn={settings.practiceDefaults[option]}
          onChange={(isOn) => updatePracticeDefaults({ [option]: isOn })}
          style={styles.row}
        />
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
});
