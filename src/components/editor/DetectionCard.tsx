import Captions from 'lucide-react-native/icons/captions';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_PAUSE_MS_RANGE, SENSITIVITY_RANGE } from '../../domain/segmentation/detectionSettings';
import type { DetectionSettings } from '../../domain/segmentation/types';
import { useAppStore, useStores } from '../../hooks/useStores';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Slider } from '../ui/Slider';
import { useIsReadOnly } from './useIsReadOnly';

/** The detection sliders with Re-detect, and subtitle import. */
export function DetectionCard({
  savedSettings,
}: {
  savedSettings: DetectionSettings;
}): ReactElement {
  const { t } = useTranslation();
  const { detection, editor } = useStores();
  const { previewSettings, cancelPreview, refreshDetection, redetectItem } = detection.getState();
  const draftSettings = useAppStore('detection', (state) => state.draftSettings);
  const count = useAppStore('detection', (state) => state.detectedSentences?.length);
  const isDetecting = useAppStore('detection', (state) => state.runningTask !== null);
  const waveform = useAppStore('segmentation', (state) => state.waveform);
  const isReadOnly = useIsReadOnly();
  const { sensitivity, minPauseMs } = draftSettings ?? savedSettings;

  useEffect(() => void refreshDetection(), [refreshDetection, waveform, sensitivity, minPauseMs]);
  useEffect(() => cancelPreview, [cancelPreview]);

  return (
    <Card style={styles.card}>
      <View style={styles.sliders}>
        <View style={styles.slider}>
          <Slider
            label={t('editor.detection.sensitivity')}
            value={sensitivity}
            valueText={String(sensitivity)}
            range={SENSITIVITY_RANGE}
            isDisabled={waveform === null}
            onChange={(value) => previewSettings({ sensitivity: value })}
          />
        </View>
        <View style={styles.slider}>
          <Slider
            label={t('editor.detection.minPause')}
            value={minPauseMs}
            valueText={t('editor.detection.milliseconds', { value: minPauseMs })}
            range={MIN_PAUSE_MS_RANGE}
            isDisabled={waveform === null}
            onChange={(value) => previewSettings({ minPauseMs: value })}
          />
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('editor.detection.sensitivityHint')}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={
            count === undefined
              ? t('editor.detection.redetect')
              : t('editor.detection.redetectCount', { count })
          }
          icon={isReadOnly ? LockKeyhole : RefreshCw}
          variant="tonal"
          size="small"
          isDisabled={waveform === null}
          isLoading={isDetecting}
          onPress={() => void redetectItem()}
          style={styles.button}
        />
        {draftSettings === null ? (
          <Button
            label={t('editor.subtitles.import')}
            icon={isReadOnly ? LockKeyhole : Captions}
            variant="outline"
            size="small"
            onPress={() => void editor.getState().importSubtitles()}
            style={styles.button}
          />
        ) : (
          <Button
            label={t('editor.detection.cancelPreview')}
            icon={X}
            variant="outline"
            size="small"
            onPress={cancelPreview}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  sliders: { flexDirection: 'row', alignItems: 'flex-end', gap: 20, paddingHorizontal: 2 },
  slider: { flex: 1 },
  hint: {
    marginTop: -8,
    marginBottom: 8,
    paddingHorizontal: 2,
    fontSize: 11.5,
    lineHeight: 15,
    pointerEvents: 'none',
  },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 4 },
});
