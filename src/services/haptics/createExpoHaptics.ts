import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from './Haptics';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createExpoHaptics(): Haptics {
  return {
    playHaptic(kind) {
      // A device without a vibrator can reject.
      HAPTIC_EFFECTS[kind]().catch(() => undefined);
    },
  };
}
