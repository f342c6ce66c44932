import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const HANDLE_HEIGHT = 24;
const MIN_BOTTOM_PADDING = 16;
const MAX_WINDOW_FRACTION = 0.88;

/**
 * The height of a sheet around a virtualized list, which cannot size itself. `contentHeight` is an
 * estimate at the default font scale; the list scrolls if it needs more.
 */
export function useListSheetHeight(contentHeight: number): number {
  const { height, fontScale } = useWindowDimensions();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  const fittedHeight = HANDLE_HEIGHT + contentHeight * Math.max(1, fontScale) + bottomPadding;
  return Math.round(Math.min(fittedHeight, height * MAX_WINDOW_FRACTION));
}
