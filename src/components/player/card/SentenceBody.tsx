import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Sentence } from '../../../domain/segmentation/types';
import { clamp } from '../../../utils/clamp';
import { FinishedPrompt, FINISHED_PROMPT_HEIGHT } from '../FinishedPrompt';
import { RevealTextButton } from '../RevealTextButton';
import { ScrollingSentenceText } from '../ScrollingSentenceText';
import { TOUCH_STYLES } from '../touchStyles';
import { useSentenceReveal } from '../useSentenceReveal';
import type { BodySize } from './CardSections';
import { Comparison, COMPARISON_HEIGHT } from './Comparison';
import { RecorderStatus, RECORDER_HEIGHT } from './RecorderStatus';
import { InlineWaveform, LargeWaveform } from './SentenceWaveform';
import type { ArtworkKind } from './useArtworkKind';

/** One line at the smallest font size. With less room the text is left out. */
const MIN_TEXT_HEIGHT = 26;

interface SentenceBodyProps {
  sentence: Sentence;
  size: BodySize;
  /** Null shows the text alone. */
  artworkKind: ArtworkKind | null;
}

/** The sentence's text above its artwork. The text gets the height that the artwork leaves. */
export function SentenceBody({ sentence, size, artworkKind }: SentenceBodyProps): ReactElement {
  const { isTextVisible, revealText } = useSentenceReveal(sentence);
  const { text } = sentence;
  if (!text && artworkKind === 'waveform')
    return <LargeWaveform range={sentence} height={size.height} />;

  const gap = clamp(size.height * 0.07, 6, 20);
  const artworkHeights = {
    waveform: clamp(size.height * 0.3, 36, 78),
    recorder: RECORDER_HEIGHT,
    comparison: COMPARISON_HEIGHT,
    finished: FINISHED_PROMPT_HEIGHT,
  };
  const textHeight = size.height - (artworkKind ? artworkHeights[artworkKind] + gap : 0);
  const hasText = !!text && textHeight >= MIN_TEXT_HEIGHT;
  const isWaveformInTextSlot =
    !text && artworkKind !== 'comparison' && textHeight >= artworkHeights.waveform;

  return (
    <View style={[{ gap }, TOUCH_STYLES.childrenOnly]}>
      {hasText && isTextVisible && (
        <ScrollingSentenceText text={text} width={size.width} maxHeight={textHeight} />
      )}
      {hasText && !isTextVisible && (
        <RevealTextButton maxHeight={textHeight} onPress={revealText} />
      )}
      {(artworkKind === 'waveform' || isWaveformInTextSlot) && (
        <InlineWaveform range={sentence} height={artworkHeights.waveform} />
      )}
      {artworkKind === 'finished' && <FinishedPrompt />}
      {artworkKind === 'recorder' && <RecorderStatus />}
      {artworkKind === 'comparison' && <Comparison sentence={sentence} />}
    </View>
  );
}
