import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './theme/theme';

/**
 * The root of every screen. It avoids the side insets and, on Android, the keyboard. On iOS the
 * scroll views avoid the keyboard through `automaticallyAdjustKeyboardInsets`.
 */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
}));
