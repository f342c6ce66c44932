import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ear from 'lucide-react-native/icons/ear';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useStores';
import { MODE_ICONS } from '../ui/modeIcons';
import { StatusChip } from './StatusChip';

export function PlaybackStatusChip(): ReactElement {
  const { t } = useTranslation();
  const isRecording = useAppStore('recording', (state) => state.activity.kind === 'recording');
  const phaseKind = useAppStore('playback', (state) => state.phase.kind);
  const isLooping = useAppStore('playback', (state) => state.effectiveMode === 'loop');
  const rate = useAppStore('playback', (state) => state.effectiveRate);
  const pass = useAppStore('playback', (state) => state.loopPass);
  const total = useAppStore('playback', (state) => state.practiceSettings.loopCount);

  if (isRecording) {
    return <StatusChip icon={Mic} tone="recording" label={t('player.status.recording')} />;
  }
  switch (phaseKind) {
    case 'countdown':
    case 'stoppedAtEnd':
      return <StatusChip icon={Speech} tone="success" label={t('player.status.yourTurn')} />;
    case 'paused':
      return <StatusChip icon={Pause} tone="neutral" label={t('player.status.paused')} />;
    case 'finished':
      return <StatusChip icon={CircleCheck} tone="success" label={t('player.status.finished')} />;
    case 'playing':
      return isLooping ? (
        <StatusChip
          icon={MODE_ICONS.loop}
          tone="accent"
          label={t('player.status.loopPass', { pass, total, rate })}
        />
      ) : (
        <StatusChip icon={Ear} tone="accent" label={t('player.status.listen')} />
      );
  }
}
