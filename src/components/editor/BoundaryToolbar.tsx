import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canAddBoundary, canDeleteBoundary } from '../../domain/editor/sentenceEdits';
import { useAppStore, useStores } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { useIsNarrow } from './useIsNarrow';
import { useIsReadOnly } from './useIsReadOnly';
import { useRestingCursor } from './useRestingCursor';

function BoundaryButtons({ durationMs }: { durationMs: number }): ReactElement {
  const { t } = useTranslation();
  const { addBoundary, deleteSelectedBoundary } = useStores().editor.getState();
  const sentences = useAppStore('segmentation', (state) => state.sentences);
  const hasWaveform = useAppStore('segmentation', (state) => state.waveform !== null);
  const boundaryMs = useAppStore('revisions', (state) => state.selectedBoundaryMs);
  const isNarrow = useIsNarrow();
  const cursorMs = useRestingCursor();
  // During playback the button stays enabled instead of blinking at each boundary.
  const hasRoom = cursorMs === null || canAddBoundary(sentences, cursorMs, durationMs);

  return (
    <>
      <Button
        label={t('editor.addBoundary')}
        icon={isNarrow ? undefined : Plus}
        variant="secondary"
        size="small"
        isDisabled={!hasWaveform || boundaryMs !== null || !hasRoom}
        onPress={() => void addBoundary()}
        style={styles.button}
      />
      <Button
        label={t('editor.deleteBoundary')}
        icon={isNarrow ? undefined : Trash2}
        variant="danger"
        size="small"
        isDisabled={boundaryMs === null || !canDeleteBoundary(sentences, boundaryMs)}
        onPress={() => void deleteSelectedBoundary()}
        style={styles.button}
      />
    </>
  );
}

export function BoundaryToolbar({ durationMs }: { durationMs: number }): ReactElement {
  const { t } = useTranslation();
  const isRunning = useAppStore('playback', (state) => state.isRunning);
  const togglePlayback = useAppStore('playback', (state) => state.togglePlayback);
  const requestFullAccess = useAppStore('paywall', (state) => state.requestFullAccess);
  const isReadOnly = useIsReadOnly();

  return (
    <View style={styles.row}>
      <IconButton
        icon={isRunning ? Pause : Play}
        label={t(isRunning ? 'common.pause' : 'common.play')}
        variant="raised"
        size={MIN_TOUCH_SIZE}
        isFilled
        onPress={togglePlayback}
      />
      {isReadOnly ? (
        <Button
          label={t('editor.unlock')}
          icon={LockKeyhole}
          variant="secondary"
          size="small"
          onPress={() => void requestFullAccess('editing')}
          style={styles.button}
        />
      ) : (
        <BoundaryButtons durationMs={durationMs} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
