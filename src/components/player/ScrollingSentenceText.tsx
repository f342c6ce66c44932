import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SentenceText } from '../ui/SentenceText';
import { GestureArea } from './gestures/GestureArea';
import { TOUCH_STYLES } from './touchStyles';
import { LINE_HEIGHT_RATIO, selectSentenceFontSize } from './sentenceFontSize';

const MAX_FONT_SCALE = 2;

interface ScrollingSentenceTextProps {
  text: string;
  width: number;
  maxHeight: number;
  isCentered?: boolean;
  maxFontSize?: number;
}

/** Sentence text that steps down in size to fit `maxHeight`, and scrolls when that is not enough. */
export function ScrollingSentenceText({
  text,
  width,
  maxHeight,
  isCentered,
  maxFontSize = Infinity,
}: ScrollingSentenceTextProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { height: textHeight, onLayout } = useLayoutSize();
  const isScrollable = Math.floor(textHeight) > maxHeight;
  const fontSize = Math.min(
    maxFontSize,
    selectSentenceFontSize(text, { width, height: maxHeight, fontScale }),
  );
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [text]);

  return (
    <ScrollView
      ref={scrollViewRef}
      persistentScrollbar
      style={[styles.scrollView, { maxHeight }, !isScrollable && TOUCH_STYLES.none]}
    >
      <GestureArea isInScrollView onLayout={onLayout}>
        <SentenceText
          text={text}
          isCentered={isCentered}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{
            fontSize,
            letterSpacing: -0.35,
            lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
          }}
        />
      </GestureArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
