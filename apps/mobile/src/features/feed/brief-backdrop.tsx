import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../ui/theme/theme';
import { useIsBriefInset } from './use-is-brief-inset';

const OVERSCROLL_HEIGHT = 320;

interface BriefBackdropProps {
  isBriefVisible: boolean;
  children: ReactNode;
}

/** Fills the overscroll area and the status bar, with the brief's color while it is visible. */
export function BriefBackdrop({ isBriefVisible, children }: BriefBackdropProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isBranded = !useIsBriefInset() && isBriefVisible;
  return (
    <>
      {isBranded && <View style={[styles.fill, styles.brandFill, { height: OVERSCROLL_HEIGHT }]} />}
      {children}
      <View style={[styles.fill, isBranded && styles.brandFill, { height: insets.top }]} />
      {isFocused && isBranded && <StatusBar style="dark" />}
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
