import type { FlashListProps } from '@shopify/flash-list';

import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { SCREEN_PADDING } from '../../theme/metrics';

type ListProps = Pick<
  FlashListProps<unknown>,
  | 'contentContainerStyle'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'maintainVisibleContentPosition'
>;

/** The layout and keyboard behavior that the tree and the search results share. */
export function useListProps(): ListProps {
  const { contentInset } = useTabBarLayout();
  return {
    contentContainerStyle: { paddingHorizontal: SCREEN_PADDING, paddingBottom: contentInset },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    // Anchoring to the first visible row would scroll a new row or card above it out of view.
    maintainVisibleContentPosition: { disabled: true },
  };
}
