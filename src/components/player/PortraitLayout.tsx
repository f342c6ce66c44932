import List from 'lucide-react-native/icons/list';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useAppStore } from '../../hooks/useStores';
import { CONTENT_COLUMN, MOTION_DURATION_MS } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { IconButton } from '../ui/IconButton';
import { AnimatedContainer } from './AnimatedContainer';
import { BackgroundGlow } from './BackgroundGlow';
import { PlayerCard } from './card/PlayerCard';
import { ControlPanel } from './controls/ControlPanel';
import { FadingView } from './FadingView';
import { GestureFeedback } from './gestures/GestureFeedback';
import { GestureLayer } from './gestures/GestureLayer';
import type { PlayerGestures } from './gestures/usePlayerGestures';
import { PlayerHeader } from './PlayerHeader';
import { PlayerNotice } from './PlayerNotice';
import type { OpenSheet } from './sheets/PlayerSheet';
import { TOUCH_STYLES } from './touchStyles';
import type { OpenItem } from './useOpenItem';
import { useIsSegmented } from './usePlayback';
import { InlineVideo } from './video/InlineVideo';

/** Keeps the card from growing mostly empty on a tablet. */
const MAX_COLUMN_HEIGHT = 920;

interface PortraitLayoutProps {
  item: OpenItem;
  gestures: PlayerGestures;
  openSheet: OpenSheet;
  onEnterFullScreen: () => void;
}

export function PortraitLayout({
  item,
  gestures: { areControlsVisible, feedback, shownLevel },
  openSheet,
  onEnterFullScreen,
}: PortraitLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const isSegmented = useIsSegmented();
  const isReady = useAppStore('playback', (state) => state.loadStatus === 'ready');
  const { height: headerHeight, onLayout: onHeaderLayout } = useLayoutSize();
  const { height: panelHeight, onLayout: onPanelLayout } = useLayoutSize();
  const hasVideo = item.mediaType === 'video';
  const card = <PlayerCard item={item} openSheet={openSheet} />;

  // Without the controls, the stage moves to the middle of the screen.
  const stageOffset = areControlsVisible ? 0 : (panelHeight - headerHeight) / 2;
  const stageStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(stageOffset, { duration: MOTION_DURATION_MS }) }],
  }));
  // The card shows a swipe by itself.
  const isSwipeFeedback = feedback === 'previous' || feedback === 'next';

  return (
    <View style={styles.screen}>
      {!hasVideo && <BackgroundGlow />}
      <GestureLayer />
      <View
        style={[
          styles.column,
          { marginTop: insets.top, marginBottom: Math.max(insets.bottom, 12) },
          TOUCH_STYLES.childrenOnly,
        ]}
      >
        <FadingView isVisible={areControlsVisible} onLayout={onHeaderLayout}>
          <PlayerHeader item={item}>
            <IconButton
              icon={List}
              label={t('player.openSentenceList')}
              isDisabled={!isSegmented}
              onPress={() => openSheet('sentenceList')}
            />
            <IconButton
              icon={Scissors}
              label={t('player.openEditor')}
              isDisabled={!isReady}
              onPress={() => navigation.navigate('Edit')}
            />
          </PlayerHeader>
          <PlayerNotice itemId={item.id} openSheet={openSheet} />
        </FadingView>
        <AnimatedContainer style={[styles.stage, stageStyle]}>
          {hasVideo ? (
            <InlineVideo
              areControlsVisible={areControlsVisible}
              onEnterFullScreen={onEnterFullScreen}
            >
              {card}
            </InlineVideo>
          ) : (
            card
          )}
          <GestureFeedback
            feedback={isSwipeFeedback ? null : feedback}
            level={shownLevel}
            top={hasVideo ? 12 : -6}
          />
        </AnimatedContainer>
        <FadingView isVisible={areControlsVisible} onLayout={onPanelLayout}>
          <ControlPanel openSheet={openSheet} />
        </FadingView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  column: { ...CONTENT_COLUMN, flex: 1, maxHeight: MAX_COLUMN_HEIGHT },
  stage: { flex: 1 },
}));
