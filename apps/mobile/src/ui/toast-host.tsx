import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAnnouncement } from '../hooks/use-announcement';
import { AppText } from './app-text';
import { FADE_ENTERING, FADE_EXITING } from './theme/motion';
import { createThemedStyles } from './theme/theme';
import { FLOATING_SHADOW, RADII, READABLE_WIDTH, SPACING } from './theme/tokens';
import { dismissToast, useToastStore } from './toast-store';
import { Touchable } from './touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows the current toast `bottomOffset` points above the window's edge or the keyboard. */
export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const keyboardHeight = Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <View style={styles.overlay}>
      {toast && (
        <Animated.View
          entering={FADE_ENTERING}
          exiting={FADE_EXITING}
          style={[styles.toast, { marginBottom: bottomOffset + keyboardHeight }]}
        >
          <AppText
            variant="callout"
            weight="500"
            color="tabSelected"
            role="alert"
            style={styles.message}
          >
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <AppText variant="callout" weight="700" color="brandBackground">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: READABLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.tabSelectedBackground,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { maxWidth: '45%', justifyContent: 'center' },
}));
