import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_MS = 700;

/** Has the screen reader speak `message` once it stops changing. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
