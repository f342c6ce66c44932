import type { Brightness } from '../../src/services/brightness/Brightness';

const SYSTEM_LEVEL = 0.7;
const MAXIMUM_OVERLAY_OPACITY = 0.7;

/** A page cannot brighten the screen, so only levels below the system's have a visible effect. */
export function createBrowserBrightness(): Brightness {
  const overlay = document.createElement('div');
  overlay.style.cssText =
    'position: fixed; inset: 0; z-index: 9999; background: black; opacity: 0; pointer-events: none';
  document.body.append(overlay);
  let currentLevel = SYSTEM_LEVEL;

  function setBrightness(level: number): void {
    currentLevel = level;
    overlay.style.opacity = String(Math.max(0, 1 - level / SYSTEM_LEVEL) * MAXIMUM_OVERLAY_OPACITY);
  }

  return {
    getBrightness: () => Promise.resolve(currentLevel),
    setBrightness,
    restoreBrightness: () => setBrightness(SYSTEM_LEVEL),
  };
}
