import { StyleSheet } from 'react-native';

/**
 * The Player's gesture area lies behind its content instead of around it, so a touch on a button
 * never starts a gesture. Every view in front of the area must therefore let other touches through.
 */
export const TOUCH_STYLES = StyleSheet.create({
  /** For a view that contains controls. */
  childrenOnly: { pointerEvents: 'box-none' },
  /** For a view that only displays. */
  none: { pointerEvents: 'none' },
});
