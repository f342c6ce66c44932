import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useStores';
import { IconButton } from '../../ui/IconButton';
import { SIDE_BUTTON_SIZE } from './TransportButtons';

export function RecordButton(): ReactElement {
  const { t } = useTranslation();
  const { activity, currentRecording, startRecording, stopRecording } = useAppStore(
    'recording',
    (state) => state,
  );
  const isSentenceShown = useAppStore(
    'playback',
    (state) => state.loadStatus === 'ready' && state.sentences.length > 0,
  );
  const isRecording = activity.kind === 'recording';
  const startLabel = t(currentRecording ? 'player.recording.startAgain' : 'player.recording.start');

  return (
    <IconButton
      icon={isRecording ? Square : Mic}
      variant="recording"
      size={SIDE_BUTTON_SIZE}
      isFilled={isRecording}
      isDisabled={!isSentenceShown || activity.kind === 'preparing' || activity.kind === 'saving'}
      label={isRecording ? t('player.recording.stop') : startLabel}
      onPress={() => void (isRecording ? stopRecording() : startRecording())}
    />
  );
}
