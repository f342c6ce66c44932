export type SwipeDirection = 'previous' | 'next';

const MIN_DISTANCE = 64;
/** A release counts as if the finger kept its velocity for this long. */
const PROJECTION_SEC = 0.1;

/** Returns null for a drag that is too short, or that was moving back when released. */
export function getSwipeDirection(translationX: number, velocityX: number): SwipeDirection | null {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SEC;
  if (Math.abs(projectedX) < MIN_DISTANCE || projectedX * translationX <= 0) return null;
  return projectedX < 0 ? 'next' : 'previous';
}
