import { useEffect, useReducer } from 'react';

/**
 * Returns `getRemainingMs()` in whole seconds, rounded up, and renders again when that value changes.
 * The timer only refreshes the display, so it may stop while the screen is locked.
 */
export function useRemainingSeconds(getRemainingMs: () => number): number {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = Math.max(0, getRemainingMs());

  useEffect(() => {
    if (remainingMs === 0) return undefined;
    const timer = setTimeout(requestRender, remainingMs % 1000 || 1000);
    return () => clearTimeout(timer);
  });
  return Math.ceil(remainingMs / 1000);
}
