import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sun from 'lucide-react-native/icons/sun';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useAppStore } from '../../../hooks/useStores';
import { DARK_COLORS } from '../../../theme/colors';
import { ColorSchemeContext } from '../../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { MODE_ICONS } from '../../ui/modeIcons';
import type { FeedbackKind } from './usePlayerGestures';

const LEVEL_TRACK_WIDTH = 116;

const INDICATORS = {
  brightness: { icon: Sun, labelKey: 'player.gestures.brightness' },
  volume: { icon: Volume2, labelKey: 'player.gestures.volume' },
  play: { icon: Play, labelKey: 'common.play' },
  pause: { icon: Pause, labelKey: 'common.pause' },
  previous: { icon: SkipBack, labelKey: 'player.transport.previous' },
  next: { icon: SkipForward, labelKey: 'player.transport.next' },
  swipeOff: { icon: MODE_ICONS.continuous, labelKey: 'player.gestures.swipeOff' },
  fastForward: { icon: FastForward, labelKey: 'player.gestures.fastForward' },
} as const;

interface GestureFeedbackProps {
  feedback: FeedbackKind | null;
  level: SharedValue<number>;
  top: number;
}

/** A floating indicator that confirms the last gesture. It is dark in both schemes. */
export function GestureFeedback({
  feedback,
  level,
  top,
}: GestureFeedbackProps): ReactElement | null {
  const { t } = useTranslation();
  const isFastForwarding = useAppStore('playback', (state) => state.isFastForwarding);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (level.get() - 1) * LEVEL_TRACK_WIDTH }],
  }));
  const kind = isFastForwarding ? 'fastForward' : feedback;
  if (kind === null) return null;

  const label = t(INDICATORS[kind].labelKey);
  return (
    <ColorSchemeContext value="dark">
      <View role="status" aria-label={label} aria-live="polite" style={[styles.indicator, { top }]}>
        <Icon icon={INDICATORS[kind].icon} size={18} />
        {kind === 'brightness' || kind === 'volume' ? (
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
        ) : (
          <AppText
            variant="buttonSmall"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: DARK_COLORS.border,
    backgroundColor: DARK_COLORS.surfaceShadow,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
  track: {
    width: LEVEL_TRACK_WIDTH,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.waveformInactive,
  },
  fill: { height: 4, borderRadius: 2, backgroundColor: DARK_COLORS.accent },
});
