import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { ColorSchemeContext } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { IconButton } from '../../ui/IconButton';
import { useArtworkKind } from '../card/useArtworkKind';
import { FadingView } from '../FadingView';
import { TOUCH_STYLES } from '../touchStyles';
import { VIDEO_COLORS } from './videoColors';

const ASPECT_RATIO = 16 / 9;
const CARD_GAP = 12;
/** The height of the card without the sentence's text. */
const MIN_CARD_HEIGHTS = { waveform: 104, recorder: 168, finished: 194, comparison: 226 };
/** Two lines at the smallest font size. */
const TEXT_HEIGHT = 56;
const MIN_PICTURE_HEIGHT = 72;

interface InlineVideoProps {
  areControlsVisible: boolean;
  onEnterFullScreen: () => void;
  /** The card. */
  children: ReactNode;
}

/** The picture above the card. On a short screen the picture shrinks to leave the card its room. */
export function InlineVideo({
  areControlsVisible,
  onEnterFullScreen,
  children,
}: InlineVideoProps): ReactElement {
  const { t } = useTranslation();
  const { VideoSurface } = useServices().mediaPlayerProvider;
  const { width, height, onLayout } = useLayoutSize();
  const spareHeight = Math.max(0, height - MIN_CARD_HEIGHTS[useArtworkKind()] - CARD_GAP);
  const pictureHeight = clamp(
    spareHeight - TEXT_HEIGHT,
    Math.min(spareHeight, MIN_PICTURE_HEIGHT),
    width / ASPECT_RATIO,
  );

  return (
    <View onLayout={onLayout} style={[styles.container, TOUCH_STYLES.childrenOnly]}>
      <View style={[styles.picture, { height: pictureHeight }, TOUCH_STYLES.childrenOnly]}>
        <VideoSurface style={StyleSheet.absoluteFill} />
        <FadingView isVisible={areControlsVisible} style={styles.fullScreenButton}>
          <ColorSchemeContext value="dark">
            <IconButton
              icon={Maximize}
              variant="plain"
              color="textPrimary"
              iconSize={18}
              label={t('player.enterFullScreen')}
              onPress={onEnterFullScreen}
            />
          </ColorSchemeContext>
        </FadingView>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: CARD_GAP },
  picture: { overflow: 'hidden', backgroundColor: VIDEO_COLORS.letterbox },
  fullScreenButton: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    borderRadius: 20,
    backgroundColor: VIDEO_COLORS.panel,
  },
});
