import type { HapticKind } from '../services/haptics/Haptics';
import { useServices } from './useServices';

/** Returns a press handler that plays a haptic and then calls `onPress`. */
export function useHapticPress(onPress: () => void, kind: HapticKind = 'press'): () => void {
  const { haptics } = useServices();
  return () => {
    haptics.playHaptic(kind);
    onPress();
  };
}
