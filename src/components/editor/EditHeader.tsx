import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaItem } from '../../domain/library/types';
import { useAppStore } from '../../hooks/useStores';
import { selectPreviewSentences } from '../../stores/editor/detectionStore';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useIsNarrow } from './useIsNarrow';
import { useIsReadOnly } from './useIsReadOnly';

/** A count with more digits leaves no room for the long form beside the buttons. */
const MAX_LONG_SUMMARY_COUNT = 999;

function useSummary(segSource: MediaItem['segSource']): string {
  const { t } = useTranslation();
  const count = useAppStore('segmentation', (state) => state.sentences.length);
  const previewCount = useAppStore('detection', (state) => selectPreviewSentences(state)?.length);
  const isReadOnly = useIsReadOnly();
  const isShort = useIsNarrow() || Math.max(count, previewCount ?? 0) > MAX_LONG_SUMMARY_COUNT;

  if (previewCount !== undefined) {
    const key = isShort ? 'editor.summary.previewShort' : 'editor.summary.preview';
    return t(key, { count: previewCount });
  }
  if (isReadOnly) return t('editor.summary.readOnly');
  if (count === 0) return t('editor.summary.unsegmented');
  if (segSource !== 'manual') return t('common.sentenceCount', { count });
  return t(isShort ? 'editor.summary.editedShort' : 'editor.summary.edited', { count });
}

interface EditHeaderProps {
  segSource: MediaItem['segSource'];
  onOpenMenu: () => void;
}

export function EditHeader({ segSource, onOpenMenu }: EditHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const history = useAppStore('revisions', (state) => state.history);
  const undoRevision = useAppStore('revisions', (state) => state.undoRevision);
  const redoRevision = useAppStore('revisions', (state) => state.redoRevision);

  return (
    <ScreenHeader
      title={t('editor.title')}
      subtitle={useSummary(segSource)}
      leading={
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      }
    >
      <IconButton
        icon={Undo2}
        label={t('editor.undo')}
        isDisabled={history.undoStack.length === 0}
        onPress={() => void undoRevision()}
      />
      <IconButton
        icon={Redo2}
        label={t('editor.redo')}
        isDisabled={history.redoStack.length === 0}
        onPress={() => void redoRevision()}
      />
      <IconButton icon={Ellipsis} label={t('editor.moreActions')} onPress={onOpenMenu} />
    </ScreenHeader>
  );
}
