import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 60;

interface TabBarLayout {
  /** The distance from the bottom of the screen to the floating tab bar. */
  bottomOffset: number;
  /** The bottom padding that lets scrolling content clear the tab bar. */
  contentInset: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, 16);
  return { bottomOffset, contentInset: bottomOffset + TAB_BAR_HEIGHT + 16 };
}
