import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { PLAYBACK_MODES, type PlaybackMode } from '../../domain/playback/practiceSettings';
import { useAppStore } from '../../hooks/useStores';
import { MODE_ICONS } from '../ui/modeIcons';
import { useIsSegmented, usePlaybackActions } from './usePlayback';

interface ModeChoices {
  choices: { value: PlaybackMode; label: string; icon: LucideIcon; isDisabled: boolean }[];
  selectedMode: PlaybackMode;
  selectMode: (mode: PlaybackMode) => void;
}

export function useModeChoices(): ModeChoices {
  const { t } = useTranslation();
  const { updatePracticeSettings } = usePlaybackActions();
  const chosenMode = useAppStore('playback', (state) => state.practiceSettings.mode);
  const isReady = useAppStore('playback', (state) => state.loadStatus === 'ready');
  const isContinuousOnly = !useIsSegmented() && isReady;

  return {
    choices: PLAYBACK_MODES.map((mode) => ({
      value: mode,
      label: t(`common.modes.${mode}`),
      icon: MODE_ICONS[mode],
      isDisabled: isContinuousOnly && mode !== 'continuous',
    })),
    selectedMode: isContinuousOnly ? 'continuous' : chosenMode,
    selectMode: (mode) => updatePracticeSettings({ mode }),
  };
}
