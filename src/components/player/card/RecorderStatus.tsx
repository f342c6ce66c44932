import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../../hooks/useServices';
import { useAppStore } from '../../../hooks/useStores';
import { RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';
import { formatTime } from '../../../utils/format';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';

export const RECORDER_HEIGHT = 60;

/** The running time of the recording. It stands still while the recording is saved. */
export function RecorderStatus(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const activity = useAppStore('recording', (state) => state.activity);
  const [elapsedMs, setElapsedMs] = useState(0);
  const dotOpacity = useSharedValue(1);
  const dotStyle = useAnimatedStyle(() => ({ opacity: dotOpacity.get() }));

  useEffect(() => {
    dotOpacity.set(withRepeat(withTiming(0.25, { duration: 600 }), -1, true));
  }, [dotOpacity]);
  useEffect(() => {
    if (activity.kind !== 'recording') return undefined;
    const timer = setInterval(
      () => setElapsedMs(clock.getMonotonicTimeMs() - activity.startedAtMs),
      1000,
    );
    return () => clearInterval(timer);
  }, [activity, clock]);

  return (
    <View style={styles.panel}>
      <Animated.View style={[styles.dot, dotStyle]} />
      <AppText
        role="timer"
        variant="value"
        color="recording"
        allowFontScaling={false}
        style={styles.time}
      >
        {formatTime(elapsedMs)}
      </AppText>
      <AppText
        variant="caption"
        color="recording"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.prompt}
      >
        {t('player.recording.prompt')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    height: RECORDER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.recordingContainer,
    pointerEvents: 'none',
  },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.recording },
  time: { fontSize: 20, lineHeight: 26 },
  prompt: { flex: 1, textAlign: 'right' },
}));
