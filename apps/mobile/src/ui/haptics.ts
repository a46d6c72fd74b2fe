import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  impact: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Ignores failures, because some devices have no haptic engine. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
