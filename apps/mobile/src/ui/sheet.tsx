import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
  FADE_ENTERING,
  FADE_EXITING,
  SHEET_ENTERING,
  SHEET_EXITING,
  STATE_TIMING,
} from './theme/motion';
import { createThemedStyles } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  /** Stays above the scrolling `children`. Dragging it down dismisses the sheet. */
  header: ReactNode;
  children: ReactNode;
  onDismiss: () => void;
}

/**
 * A floating menu over the whole window. It is not a native modal, because iOS refuses to present
 * the share sheet while a modal is being dismissed.
 */
export function Sheet({ header, children, onDismiss }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else dragOffset.set(withTiming(0, STATE_TIMING));
    });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  const safeAreaStyle = {
    paddingTop: insets.top + SPACING.xxxl,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };
  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[styles.overlay, safeAreaStyle]}
    >
      <Animated.View entering={FADE_ENTERING} exiting={FADE_EXITING} style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View entering={SHEET_ENTERING} exiting={SHEET_EXITING} style={styles.frame}>
        <Animated.View style={[styles.sheet, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.dragHandle} />
              {header}
            </View>
          </GestureDetector>
          <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
  },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { flexShrink: 1, width: '100%', maxWidth: 460 },
  sheet: {
    flexShrink: 1,
    padding: SPACING.lg,
    paddingTop: 0,
    borderRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.capsule,
    backgroundColor: colors.chartBar,
  },
}));
