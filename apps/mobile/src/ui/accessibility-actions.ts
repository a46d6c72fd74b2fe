import type { AccessibilityProps } from 'react-native';

/** Builds the props that offer `handlersByLabel` as a screen reader's custom actions. */
export function buildAccessibilityActions(
  handlersByLabel: Record<string, () => void>,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: Object.keys(handlersByLabel).map((label) => ({ name: label, label })),
    onAccessibilityAction: (event) => handlersByLabel[event.nativeEvent.actionName]?.(),
  };
}
