import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useStores';
import { formatLoopCount, formatSpeed } from '../../../utils/format';
import { MODE_ICONS } from '../../ui/modeIcons';
import type { OpenSheet } from '../sheets/PlayerSheet';
import { useSleepTimerText } from '../useSleepTimerText';
import { SettingChip } from './SettingChip';

interface ChipProps {
  openSheet: OpenSheet;
}

export function ModeChip({ openSheet }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const mode = useAppStore('playback', (state) => state.effectiveMode);
  return (
    <SettingChip
      icon={MODE_ICONS[mode]}
      name={t('common.practice.mode')}
      valueText={t(`common.modes.${mode}`)}
      isInEffect
      onPress={() => openSheet('mode')}
    />
  );
}

export function SpeedChip({ openSheet }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const speed = useAppStore('playback', (state) => state.practiceSettings.speed);
  return (
    <SettingChip
      icon={Gauge}
      name={t('common.practice.speed')}
      valueText={formatSpeed(speed)}
      isInEffect
      onPress={() => openSheet('speed')}
    />
  );
}

export function IntervalChip({ openSheet }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const settings = useAppStore('playback', (state) => state.practiceSettings);
  const mode = useAppStore('playback', (state) => state.effectiveMode);
  return (
    <SettingChip
      icon={Timer}
      name={t('common.practice.interval')}
      valueText={
        settings.matchSentenceLength
          ? t('player.sheets.automaticInterval')
          : t('common.seconds', { value: settings.intervalSec })
      }
      isInEffect={mode === 'interval' || (mode === 'loop' && settings.handsFreeLoop)}
      onPress={() => openSheet('interval')}
    />
  );
}

export function LoopCountChip({ openSheet }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const loopCount = useAppStore('playback', (state) => state.practiceSettings.loopCount);
  const isLooping = useAppStore('playback', (state) => state.effectiveMode === 'loop');
  return (
    <SettingChip
      icon={Repeat}
      name={t('common.practice.loopCount')}
      valueText={formatLoopCount(loopCount)}
      isInEffect={isLooping}
      onPress={() => openSheet('loopCount')}
    />
  );
}

export function SleepTimerChip({ openSheet }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const isRunning = useAppStore('sleepTimer', (state) => state.endsAtMs !== null);
  const valueText = useSleepTimerText();
  return (
    <SettingChip
      icon={Moon}
      name={t('player.sleepTimer.title')}
      valueText={valueText}
      isInEffect={isRunning}
      onPress={() => openSheet('sleepTimer')}
    />
  );
}
