import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `effect` on mount, on each return to the foreground, and every `intervalMs` (if given)
 * while the app is in the foreground.
 */
export function useForegroundEffect(effect: () => void, intervalMs?: number): void {
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runEffect();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (intervalMs === undefined) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') runEffect();
    }, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
