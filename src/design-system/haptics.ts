import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  notification: () => notificationAsync(NotificationFeedbackType.Success),
};

export function triggerHaptic(kind: keyof typeof HAPTICS): void {
  // A haptic only accompanies a visible change, so a device without a vibrator needs no error.
  HAPTICS[kind]().catch(() => undefined);
}
