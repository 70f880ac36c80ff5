import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

type HapticKind = 'success' | 'warning' | 'selection';

const hapticPlayers: Record<HapticKind, () => Promise<void>> = {
  success: async () => notificationAsync(NotificationFeedbackType.Success),
  warning: async () => notificationAsync(NotificationFeedbackType.Warning),
  selection: async () => selectionAsync(),
};

export function playHaptic(kind: HapticKind): void {
  // A phone without a vibration motor rejects the call, which must not affect the action that it accompanies.
  hapticPlayers[kind]().catch(() => undefined);
}
