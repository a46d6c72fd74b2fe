import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/use-layout';
import { ColorSchemeContext, createThemedStyles } from '../../ui/theme/theme';

const OVERSCROLL_HEIGHT = 320;

interface BriefBackdropProps {
  isBriefVisible: boolean;
  children: ReactNode;
}

/** Continues the brief's color into the overscroll area and the status bar, and keeps rows out of the latter. */
export function BriefBackdrop({ isBriefVisible, children }: BriefBackdropProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isTablet } = useLayout();
  // On a tablet the status bar also spans the story pane, and dark icons need a light pane.
  const allowsDarkIcons = useContext(ColorSchemeContext) === 'light' || !isTablet;
  const hasBrandStatusBar = isBriefVisible && allowsDarkIcons;
  return (
    <>
      {isBriefVisible && (
        <View style={[styles.fill, styles.brandFill, { height: OVERSCROLL_HEIGHT }]} />
      )}
      {children}
      <View style={[styles.fill, hasBrandStatusBar && styles.brandFill, { height: insets.top }]} />
      {isFocused && hasBrandStatusBar && <StatusBar style="dark" />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.screenBackground,
  },
  brandFill: { backgroundColor: colors.brandBackground },
}));
