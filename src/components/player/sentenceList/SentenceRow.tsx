import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Sentence } from '../../../domain/segmentation/types';
import { useAppStore } from '../../../hooks/useStores';
import { createStyleHook } from '../../../theme/theme';
import { formatTime } from '../../../utils/format';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { SentenceText } from '../../ui/SentenceText';
import { Touchable } from '../../ui/Touchable';
import { StarButton } from '../StarButton';

const DIGIT_WIDTH = 8;

interface SentenceRowProps {
  sentence: Sentence;
  sentenceIndex: number;
  /** The number of digits of the list's largest sentence number. */
  digitCount: number;
  isHighlighted: boolean;
  onPress: () => void;
}

export function SentenceRow({
  sentence,
  sentenceIndex,
  digitCount,
  isHighlighted,
  onPress,
}: SentenceRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRecorded = useAppStore('recording', (state) =>
    state.recordedIndices.includes(sentenceIndex),
  );
  const number = sentenceIndex + 1;
  const time = formatTime(sentence.startMs);

  return (
    <View style={[styles.row, isHighlighted && styles.highlightedRow]}>
      <Touchable
        accessibilityState={{ selected: isHighlighted }}
        onPress={onPress}
        style={styles.jumpButton}
      >
        <AppText
          variant="metadata"
          color={isHighlighted ? 'accentText' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.number, { minWidth: digitCount * DIGIT_WIDTH }]}
        >
          {number}
        </AppText>
        <View style={styles.texts}>
          <SentenceText
            variant="sentenceRow"
            numberOfLines={1}
            text={
              sentence.text?.replaceAll('\n', ' ') || t('player.sentenceList.untitled', { number })
            }
          />
          <AppText variant="metadata" color="textSecondary">
            {isRecorded ? t('player.sentenceList.recordedAt', { time }) : time}
          </AppText>
        </View>
      </Touchable>
      <StarButton sentenceIndex={sentenceIndex} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  highlightedRow: { backgroundColor: colors.accentContainer },
  jumpButton: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  number: { textAlign: 'right' },
  texts: { flex: 1 },
}));
