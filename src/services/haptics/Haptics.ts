export type HapticKind = 'press' | 'selection' | 'success';

/** Tactile feedback. A device without it ignores the call. */
export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
