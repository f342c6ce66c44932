import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';

export function StarButton({ sentenceIndex }: { sentenceIndex: number }): ReactElement {
  const { t } = useTranslation();
  const isStarred = useAppStore('stars', (state) => state.starredIndices.includes(sentenceIndex));
  const toggleStar = useAppStore('stars', (state) => state.toggleStar);
  return (
    <IconButton
      icon={Star}
      variant="plain"
      size={MIN_TOUCH_SIZE}
      color={isStarred ? 'accent' : undefined}
      isFilled={isStarred}
      label={t(isStarred ? 'player.unstar' : 'player.star', { number: sentenceIndex + 1 })}
      onPress={() => toggleStar(sentenceIndex)}
    />
  );
}
