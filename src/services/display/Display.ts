export type OrientationLock = 'portrait' | 'landscape' | 'none';

/** Screen rotation and the idle timer. */
export interface Display {
  /** The app starts with `portrait`. */
  setOrientationLock(lock: OrientationLock): void;
  setKeepAwake(isEnabled: boolean): void;
}
