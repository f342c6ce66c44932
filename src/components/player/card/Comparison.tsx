import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { Sentence, TimeRange, Waveform } from '../../../domain/segmentation/types';
import { usePlaybackPosition } from '../../../hooks/usePlaybackPosition';
import { useAppStore } from '../../../hooks/useStores';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ProgressWaveform } from '../../ui/ProgressWaveform';
import { formatDuration } from '../formatDuration';
import { TOUCH_STYLES } from '../touchStyles';

const LABEL_HEIGHT = 16;
const LABEL_GAP = 4;
const WAVEFORM_HEIGHT = 34;
const TRACK_GAP = 10;
export const COMPARISON_HEIGHT = 2 * (LABEL_HEIGHT + LABEL_GAP + WAVEFORM_HEIGHT) + TRACK_GAP;

const TRACKS = {
  playback: {
    labelKey: 'player.recording.original',
    playKey: 'player.recording.playOriginal',
    playingKind: 'playingOriginal',
    buttonVariant: 'tonal',
    color: 'accent',
  },
  recording: {
    labelKey: 'player.recording.learner',
    playKey: 'player.recording.playRecording',
    playingKind: 'playingRecording',
    buttonVariant: 'recording',
    color: 'recording',
  },
} as const;

interface TrackProps {
  source: keyof typeof TRACKS;
  waveform: Waveform | null;
  range: TimeRange;
  /** The duration that spans the whole width. */
  scaleDurationMs: number;
  onPlay: () => void;
}

function Track({ source, waveform, range, scaleDurationMs, onPlay }: TrackProps): ReactElement {
  const { t } = useTranslation();
  const track = TRACKS[source];
  const isPlaying = useAppStore('recording', (state) => state.activity.kind === track.playingKind);
  const stopComparison = useAppStore('recording', (state) => state.stopComparison);
  const positionMs = usePlaybackPosition(source);
  const { startMs, endMs } = range;
  const fillPositionMs = useDerivedValue(() => (isPlaying ? positionMs.get() : endMs));

  return (
    <View style={[styles.track, TOUCH_STYLES.childrenOnly]}>
      <IconButton
        icon={isPlaying ? Square : Play}
        variant={track.buttonVariant}
        iconSize={14}
        isFilled
        label={t(isPlaying ? 'player.recording.stopComparison' : track.playKey)}
        onPress={isPlaying ? stopComparison : onPlay}
      />
      <View style={[styles.timeline, TOUCH_STYLES.none]}>
        <AppText
          variant="metadata"
          color="textSecondary"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t(track.labelKey, { duration: formatDuration(t, endMs - startMs) })}
        </AppText>
        <View style={{ width: `${(100 * (endMs - startMs)) / scaleDurationMs}%` }}>
          <ProgressWaveform
            waveform={waveform}
            range={range}
            positionMs={fillPositionMs}
            height={WAVEFORM_HEIGHT}
            fillColor={track.color}
          />
        </View>
      </View>
    </View>
  );
}

/** The original and the learner's recording on one time scale. */
export function Comparison({ sentence }: { sentence: Sentence }): ReactElement | null {
  const waveform = useAppStore('playback', (state) => state.waveform);
  const { currentRecording, playOriginal, playRecording } = useAppStore(
    'recording',
    (state) => state,
  );
  if (!currentRecording) return null;

  const scaleDurationMs = Math.max(sentence.endMs - sentence.startMs, currentRecording.durationMs);
  return (
    <View style={[styles.tracks, TOUCH_STYLES.childrenOnly]}>
      <Track
        source="playback"
        waveform={waveform}
        range={sentence}
        scaleDurationMs={scaleDurationMs}
        onPlay={playOriginal}
      />
      <Track
        source="recording"
        waveform={currentRecording.waveform}
        range={{ startMs: 0, endMs: currentRecording.durationMs }}
        scaleDurationMs={scaleDurationMs}
        onPlay={playRecording}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tracks: { gap: TRACK_GAP },
  track: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  timeline: { flex: 1, gap: LABEL_GAP },
});
