import { createContext, useContext } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from './theme/tokens';

/** The height that floating controls cover at the bottom of the window. */
export const BottomOverlayHeightContext = createContext(0);

/** Returns the props that keep scrolling content clear of the tab bar and home indicator. */
export function useScrollProps(): Omit<
  ScrollViewProps,
  'style' | 'maintainVisibleContentPosition'
> {
  const overlayHeight = useContext(BottomOverlayHeightContext);
  const insets = useSafeAreaInsets();
  return {
    contentInsetAdjustmentBehavior: 'never',
    keyboardDismissMode: Platform.select({ ios: 'interactive', android: 'on-drag' }),
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingBottom: Math.max(overlayHeight, insets.bottom) + SPACING.xxxl },
  };
}
