import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Sentence } from '../../../domain/segmentation/types';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';
import { RevealTextButton } from '../RevealTextButton';
import { ScrollingSentenceText } from '../ScrollingSentenceText';
import { TOUCH_STYLES } from '../touchStyles';
import { useIsPlayingGap } from '../usePlayback';
import { useSentenceReveal } from '../useSentenceReveal';
import { VIDEO_COLORS } from './videoColors';

const WIDTH_RATIO = 0.8;
const HEIGHT_RATIO = 0.22;
/** At this size a subtitle line of the usual 42 characters stays on one line. */
const FONT_SIZE_TO_WIDTH_RATIO = 1 / 32;

/** The sentence's text over the full-screen picture. */
export function SubtitleOverlay({ sentence }: { sentence: Sentence }): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const { isTextVisible, revealText } = useSentenceReveal(sentence);
  // In a gap the current sentence is the coming one, which nobody in the film has said yet.
  const isPlayingGap = useIsPlayingGap(sentence);
  if (!sentence.text || isPlayingGap) return null;

  return (
    <View
      style={[
        styles.panel,
        isTextVisible && styles.textPanel,
        { maxWidth: width * WIDTH_RATIO },
        TOUCH_STYLES.childrenOnly,
      ]}
    >
      {isTextVisible ? (
        <ScrollingSentenceText
          text={sentence.text}
          width={width * WIDTH_RATIO}
          maxHeight={height * HEIGHT_RATIO}
          maxFontSize={Math.round(width * FONT_SIZE_TO_WIDTH_RATIO)}
          isCentered
        />
      ) : (
        <RevealTextButton maxHeight={MIN_TOUCH_SIZE} onPress={revealText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', borderRadius: RADII.card, backgroundColor: VIDEO_COLORS.panel },
  textPanel: { paddingHorizontal: 14, paddingVertical: 2, borderRadius: RADII.chip },
});
