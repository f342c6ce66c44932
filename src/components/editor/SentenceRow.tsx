import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Sentence } from '../../domain/segmentation/types';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { formatPreciseTime } from '../../utils/format';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SentenceText } from '../ui/SentenceText';
import { Touchable } from '../ui/Touchable';

interface SentenceRowProps {
  sentence: Sentence;
  index: number;
  isCurrent: boolean;
  onPlay: (sentence: Sentence) => void;
  onEditText: (index: number) => void;
}

/** A tap plays the sentence. The current row also offers to edit its text. */
export const SentenceRow = memo(function SentenceRow({
  sentence,
  index,
  isCurrent,
  onPlay,
  onEditText,
}: SentenceRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;
  const text = sentence.text?.replaceAll('\n', ' ') ?? t('editor.list.untitled', { number });
  const times = {
    start: formatPreciseTime(sentence.startMs),
    end: formatPreciseTime(sentence.endMs),
  };

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={t('editor.list.play', { number })}
        accessibilityHint={t('editor.list.rowHint', { text, ...times })}
        onPress={() => onPlay(sentence)}
        style={styles.content}
      >
        <AppText
          variant="metadata"
          color={isCurrent ? 'accentText' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.number}
        >
          {number}
        </AppText>
        <View style={[styles.texts, isCurrent && styles.textsBesideEdit]}>
          <SentenceText
            text={text}
            variant="sentenceRow"
            color={sentence.text === null ? 'textSecondary' : 'textPrimary'}
            numberOfLines={1}
          />
          <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
            {t('editor.list.range', times)}
          </AppText>
        </View>
        <Icon icon={Play} size={17} color={isCurrent ? 'accentText' : 'textSecondary'} />
      </Touchable>
      {isCurrent && (
        <View style={styles.editButton}>
          <IconButton
            icon={Pencil}
            label={t('editor.list.editText', { number })}
            variant="plain"
            color="accentText"
            size={MIN_TOUCH_SIZE}
            iconSize={17}
            onPress={() => onEditText(index)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.border },
  currentRow: { backgroundColor: colors.accentContainer },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingHorizontal: 13,
  },
  number: { minWidth: 16 },
  texts: { flex: 1 },
  textsBesideEdit: { marginRight: 32 },
  editButton: { position: 'absolute', right: 38 },
}));
