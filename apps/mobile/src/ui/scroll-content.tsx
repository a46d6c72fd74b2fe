import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { READABLE_WIDTH, SPACING } from './theme/tokens';
import { useScrollProps } from './use-scroll-props';

interface ScrollContentProps {
  children: ReactNode;
  maxWidth?: number | '100%';
}

/** A scrolling, centered column of sections. */
export function ScrollContent({
  children,
  maxWidth = READABLE_WIDTH,
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView {...useScrollProps()}>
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
