import FolderSync from 'lucide-react-native/icons/folder-sync';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useStores';
import { ActionSheet } from '../ui/ActionSheet';

interface EditMenuSheetProps {
  title: string;
  onOpenShift: () => void;
  onClose: () => void;
}

export function EditMenuSheet({ title, onOpenShift, onClose }: EditMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasSentences = useAppStore('segmentation', (state) => state.sentences.length > 0);
  const hasWaveform = useAppStore('segmentation', (state) => state.waveform !== null);
  const isDetecting = useAppStore('detection', (state) => state.runningTask !== null);
  const redetectFolder = useAppStore('detection', (state) => state.redetectFolder);

  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        {
          icon: MoveHorizontal,
          label: t('editor.shift.title'),
          description: t('editor.shift.description'),
          isDisabled: !hasSentences,
          onPress: onOpenShift,
        },
        {
          icon: FolderSync,
          label: t('editor.folder.action'),
          description: t(
            isDetecting ? 'editor.folder.runningDescription' : 'editor.folder.description',
          ),
          isDisabled: !hasWaveform || isDetecting,
          onPress: () => void redetectFolder(),
        },
      ]}
    />
  );
}
