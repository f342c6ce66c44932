export const SCREEN_PADDING = 18;
/** On a tablet, content is a centered column of this width. */
export const MAX_CONTENT_WIDTH = 600;
export const HEADER_HEIGHT = 62;
export const MIN_TOUCH_SIZE = 44;
/** The height of the edge under a raised surface. */
export const EDGE_HEIGHT = 4;
export const MOTION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.4;
export const PRESSED_OPACITY = 0.6;

export const RADII = { sentenceCard: 24, sheet: 26, card: 16, chip: 12 } as const;

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
