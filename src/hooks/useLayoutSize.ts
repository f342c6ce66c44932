import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The last non-empty size of the view that receives `onLayout`; zero before its first layout. */
export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  return {
    width,
    height,
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width === 0) return;
      setWidth(layout.width);
      setHeight(layout.height);
    },
  };
}
