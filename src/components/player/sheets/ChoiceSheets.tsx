import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_VISIBILITIES } from '../../../domain/playback/practiceSettings';
import { useAppStore } from '../../../hooks/useStores';
import { ActionSheet } from '../../ui/ActionSheet';
import { useModeChoices } from '../useModeChoices';
import { usePlaybackActions } from '../usePlayback';

const VISIBILITY_ICONS = { always: Eye, afterListening: Ear, hidden: EyeOff };

export function ModeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { choices, selectedMode, selectMode } = useModeChoices();
  const hasDisabledModes = choices.some((choice) => choice.isDisabled);
  return (
    <ActionSheet
      title={t('common.practice.mode')}
      subtitle={hasDisabledModes ? t('player.unsegmented.failedReason') : undefined}
      onClose={onClose}
      actions={choices.map(({ value, ...choice }) => ({
        ...choice,
        description: t(`common.modeDescriptions.${value}`),
        isSelected: value === selectedMode,
        onPress: () => selectMode(value),
      }))}
    />
  );
}

export function TextVisibilitySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { updatePracticeSettings } = usePlaybackActions();
  const selectedValue = useAppStore('playback', (state) => state.practiceSettings.textVisibility);
  return (
    <ActionSheet
      title={t('common.practice.textVisibility')}
      onClose={onClose}
      actions={TEXT_VISIBILITIES.map((textVisibility) => ({
        icon: VISIBILITY_ICONS[textVisibility],
        label: t(`common.textVisibilities.${textVisibility}`),
        description: t(`player.textVisibilityDescriptions.${textVisibility}`),
        isSelected: textVisibility === selectedValue,
        onPress: () => updatePracticeSettings({ textVisibility }),
      }))}
    />
  );
}
