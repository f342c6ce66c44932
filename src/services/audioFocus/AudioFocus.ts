import type { Unsubscribe } from '../../utils/eventEmitter';

/** `interrupted`: a call or another app took the audio. `outputDisconnected`: headphones left. */
export type AudioFocusLoss = 'interrupted' | 'outputDisconnected';

/** Exclusive use of the audio output, held through sentence stops. */
export interface AudioFocus {
  /** Idempotent. Resolves to false when the system refuses, for example during a call. */
  acquireFocus(): Promise<boolean>;
  releaseFocus(): void;
  addLossListener(listener: (loss: AudioFocusLoss) => void): Unsubscribe;
}
