import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { READABLE_WIDTH, SPACING } from './theme/tokens';
import { useScrollProps } from './use-scroll-props';

interface ScrollContentProps {
  children: ReactNode;
  maxWidth?: number | '100%';
  /** Only for screens with an input: iOS can reset the offset of every view that sets it. */
  avoidsKeyboard?: boolean;
}

/** A scrolling, centered column of sections. */
export function ScrollContent({
  children,
  maxWidth = READABLE_WIDTH,
  avoidsKeyboard = false,
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView {...useScrollProps()} automaticallyAdjustKeyboardInsets={avoidsKeyboard}>
      <View style={[styles.column, { maxWidth }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
