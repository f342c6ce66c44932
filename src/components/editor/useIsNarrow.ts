import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 390;

/** Whether the window, at the system's font scale, needs the shorter forms of Edit's labels. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
