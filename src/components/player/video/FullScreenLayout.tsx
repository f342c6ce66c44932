import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Minimize from 'lucide-react-native/icons/minimize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { useAppStore } from '../../../hooks/useStores';
import { MOTION_DURATION_MS, RADII } from '../../../theme/metrics';
import { ColorSchemeContext } from '../../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { AnimatedContainer } from '../AnimatedContainer';
import { CountdownRing } from '../CountdownRing';
import { FadingView } from '../FadingView';
import { FinishedPrompt } from '../FinishedPrompt';
import { GestureFeedback } from '../gestures/GestureFeedback';
import { GestureLayer } from '../gestures/GestureLayer';
import type { PlayerGestures } from '../gestures/usePlayerGestures';
import { PlaybackStatusChip } from '../PlaybackStatusChip';
import { PlayerHeader } from '../PlayerHeader';
import { SelectionChip } from '../SelectionChip';
import type { OpenSheet } from '../sheets/PlayerSheet';
import { TOUCH_STYLES } from '../touchStyles';
import type { OpenItem } from '../useOpenItem';
import { useCurrentSentence } from '../usePlayback';
import { FullScreenControls } from './FullScreenControls';
import { SubtitleOverlay } from './SubtitleOverlay';
import { VIDEO_COLORS } from './videoColors';

const { scrim, transparentScrim } = VIDEO_COLORS;
const RING_SIZE = 72;

function SentenceStatus(): ReactElement {
  const { t } = useTranslation();
  const number = useAppStore('playback', (state) => state.sentenceIndex + 1);
  const total = useAppStore('playback', (state) => state.sentences.length);
  const selection = useAppStore('playback', (state) => state.selection);
  return (
    <>
      {selection && <SelectionChip selection={selection} />}
      <PlaybackStatusChip />
      <AppText
        variant="overline"
        color="accentText"
        accessibilityLabel={t('player.sentenceCounterLabel', { number, total })}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('player.sentenceCounterShort', { number, total })}
      </AppText>
    </>
  );
}

interface FullScreenLayoutProps {
  item: OpenItem;
  gestures: PlayerGestures;
  openSheet: OpenSheet;
  onExitFullScreen: () => void;
}

export function FullScreenLayout({
  item,
  gestures: { areControlsVisible, feedback, shownLevel },
  openSheet,
  onExitFullScreen,
}: FullScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { VideoSurface } = useServices().mediaPlayerProvider;
  const phase = useAppStore('playback', (state) => state.phase);
  const sentence = useCurrentSentence();
  const { height: controlsHeight, onLayout: onControlsLayout } = useLayoutSize();

  // Without the controls, the subtitle moves down into their place.
  const subtitleOffset = areControlsVisible ? 0 : controlsHeight;
  const subtitleStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(subtitleOffset, { duration: MOTION_DURATION_MS }) }],
  }));
  const margins = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: Math.max(insets.bottom, 10),
  };

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        <StatusBar hidden />
        <VideoSurface style={StyleSheet.absoluteFill} />
        <FadingView isVisible={areControlsVisible} style={StyleSheet.absoluteFill}>
          <LinearGradient
            colors={[scrim, transparentScrim, transparentScrim, scrim, scrim]}
            locations={[0, 0.34, 0.48, 0.84, 1]}
            style={StyleSheet.absoluteFill}
          />
        </FadingView>
        <GestureLayer />
        <View style={[styles.content, margins, TOUCH_STYLES.childrenOnly]}>
          <FadingView isVisible={areControlsVisible}>
            <PlayerHeader item={item} isFolderHidden>
              {sentence && <SentenceStatus />}
              <IconButton
                icon={Minimize}
                label={t('player.exitFullScreen')}
                onPress={onExitFullScreen}
              />
            </PlayerHeader>
          </FadingView>
          <View style={[styles.center, TOUCH_STYLES.childrenOnly]}>
            {phase.kind === 'finished' && (
              <View style={styles.finishedPanel}>
                <FinishedPrompt />
              </View>
            )}
            {phase.kind === 'countdown' && (
              <View style={styles.ring}>
                <CountdownRing countdown={phase} size={RING_SIZE} />
              </View>
            )}
            <GestureFeedback feedback={feedback} level={shownLevel} top={12} />
          </View>
          <AnimatedContainer style={subtitleStyle}>
            {sentence && <SubtitleOverlay sentence={sentence} />}
          </AnimatedContainer>
          <FadingView isVisible={areControlsVisible} onLayout={onControlsLayout}>
            <FullScreenControls openSheet={openSheet} />
          </FadingView>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: VIDEO_COLORS.letterbox },
  content: { flex: 1 },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  finishedPanel: {
    minWidth: 260,
    maxWidth: 360,
    padding: 10,
    borderRadius: RADII.sentenceCard,
    backgroundColor: VIDEO_COLORS.scrim,
  },
  ring: {
    padding: 6,
    borderRadius: RING_SIZE,
    backgroundColor: VIDEO_COLORS.panel,
    pointerEvents: 'none',
  },
});
