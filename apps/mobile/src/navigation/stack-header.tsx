import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { READABLE_WIDTH, SPACING } from '../ui/theme/tokens';
import { goBack } from './go-back';

interface StackHeaderProps {
  title?: string;
  presentation?: 'card' | 'modal';
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The header of a screen above the tabs: a back or close button, a title and controls. */
export function StackHeader({
  title,
  presentation = 'card',
  children,
}: StackHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isModal = presentation === 'modal';
  // An iOS modal is a sheet that starts below the status bar.
  const topInset = isModal && Platform.OS === 'ios' ? SPACING.xs : insets.top;
  return (
    <View style={[styles.header, { marginTop: topInset }]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={goBack}
      />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="smallTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
});
