/** Screen brightness, in 0..1. */
export interface Brightness {
  getBrightness(): Promise<number>;
  setBrightness(level: number): void;
  /** Returns to the system's level. Does nothing when `setBrightness` has not been called. */
  restoreBrightness(): void;
}
