import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlaybackPosition } from '../../../hooks/usePlaybackPosition';
import { useAppStore } from '../../../hooks/useStores';
import { RADII } from '../../../theme/metrics';
import { formatTime } from '../../../utils/format';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ProgressWaveform } from '../../ui/ProgressWaveform';
import { FinishedPrompt } from '../FinishedPrompt';
import { StatusChip } from '../StatusChip';
import type { OpenItem } from '../useOpenItem';
import { useElapsedMs } from '../usePlayback';
import { CardBody, CardFooter, CardHeader } from './CardSections';

const MIN_HEIGHT_WITH_ARTWORK = 170;
const TIME_AND_REASON_HEIGHT = 130;
const MAX_WAVEFORM_HEIGHT = 110;

function TrackArtwork({ waveformHeight }: { waveformHeight: number }): ReactElement {
  const waveform = useAppStore('playback', (state) => state.waveform);
  const durationMs = useAppStore('playback', (state) => state.durationMs);
  const positionMs = usePlaybackPosition();
  const elapsedMs = useElapsedMs();
  return (
    <>
      <AppText variant="value" isCentered allowFontScaling={false} style={styles.elapsedTime}>
        {formatTime(elapsedMs)}
      </AppText>
      <ProgressWaveform
        waveform={waveform}
        range={{ startMs: 0, endMs: durationMs }}
        positionMs={positionMs}
        height={waveformHeight}
      />
    </>
  );
}

function AnalysisProgressChip({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useAppStore('analysis', (state) =>
    state.runningItemId === itemId ? state.progress : 0,
  );
  return (
    <StatusChip
      icon={AudioLines}
      tone="accent"
      label={t('player.unsegmented.analyzing', { progress })}
    />
  );
}

/** The whole track, and the reason that the sentence modes are off. */
export function UnsegmentedContent({ item }: { item: OpenItem }): ReactElement {
  const { t } = useTranslation();
  const retryAnalysis = useAppStore('analysis', (state) => state.retryAnalysis);
  const hasFailed = useAppStore('analysis', (state) => state.failedItemIds.has(item.id));
  const isFinished = useAppStore('playback', (state) => state.phase.kind === 'finished');
  const pendingCause = hasFailed ? 'failed' : 'analyzing';
  const cause = item.segStatus === 'ready' ? 'noSpeech' : pendingCause;

  return (
    <>
      <CardHeader label={t('player.unsegmented.label')} />
      <CardBody>
        {({ height }) =>
          isFinished ? (
            <FinishedPrompt />
          ) : (
            <View style={styles.body}>
              {height >= MIN_HEIGHT_WITH_ARTWORK && (
                <TrackArtwork
                  waveformHeight={Math.min(MAX_WAVEFORM_HEIGHT, height - TIME_AND_REASON_HEIGHT)}
                />
              )}
              <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t(`player.unsegmented.${cause}Reason`)}
              </AppText>
            </View>
          )
        }
      </CardBody>
      <CardFooter>
        {cause === 'analyzing' && <AnalysisProgressChip itemId={item.id} />}
        {cause === 'noSpeech' && (
          <StatusChip icon={VolumeX} tone="neutral" label={t('player.unsegmented.noSpeech')} />
        )}
        {cause === 'failed' && (
          <>
            <StatusChip icon={CircleAlert} tone="danger" label={t('common.analysisFailed')} />
            <Button
              variant="link"
              size="small"
              label={t('common.retry')}
              onPress={() => retryAnalysis(item.id)}
              style={styles.retryButton}
            />
          </>
        )}
      </CardFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, pointerEvents: 'none' },
  elapsedTime: { fontSize: 40, lineHeight: 50 },
  retryButton: { marginRight: -12, borderRadius: RADII.chip },
});
