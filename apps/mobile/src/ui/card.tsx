import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.cardBackground,
  },
}));
