import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../ui/app-text';
import { MIN_TOUCH_TARGET, SPACING } from '../ui/theme/tokens';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.titleRow}>
        <AppText variant="largeTitle" role="heading">
          {title}
        </AppText>
        {children}
      </View>
      {subtitle !== undefined && (
        <AppText variant="callout" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  titleRow: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
