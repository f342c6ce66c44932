import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PracticeSelection } from '../../domain/playback/types';
import { findPassageIndices } from '../../domain/practice/selection';
import { useAppStore } from '../../hooks/useStores';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { usePlaybackActions } from './usePlayback';

/** Shows that starred or passage practice is active, and ends it when pressed. */
export function SelectionChip({ selection }: { selection: PracticeSelection }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sentences = useAppStore('playback', (state) => state.sentences);
  const { clearSelection } = usePlaybackActions();
  const isStarred = selection.kind === 'starred';

  function getLabel(): string {
    if (selection.kind === 'starred') return t('player.selection.starred');
    const { firstIndex, lastIndex } = findPassageIndices(sentences, selection.range);
    return t('player.selection.passage', { first: firstIndex + 1, last: lastIndex + 1 });
  }

  return (
    <Touchable
      aria-label={t(isStarred ? 'player.selection.stopStarred' : 'player.selection.stopPassage')}
      hitSlop={8}
      onPress={clearSelection}
      style={styles.chip}
    >
      <Icon icon={isStarred ? Star : Repeat} size={13} color="onAccent" isFilled={isStarred} />
      <AppText variant="tabLabel" color="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {getLabel()}
      </AppText>
      <Icon icon={X} size={14} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    borderRadius: 20,
    backgroundColor: colors.accent,
  },
}));
