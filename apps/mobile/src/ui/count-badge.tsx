import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { createThemedStyles } from './theme/theme';
import { CONTROL_MAX_FONT_SCALE, RADII, SPACING } from './theme/tokens';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  variant: 'row' | 'tab';
}

export function CountBadge({ count, variant }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, styles[variant]]}>
      <AppText
        variant={variant === 'row' ? 'footnote' : 'badge'}
        weight="700"
        color="textOnBrand"
        isNumeric
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
  row: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.brandBackground,
  },
  tab: {
    position: 'absolute',
    top: 2,
    left: '54%',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.tabSelected,
  },
}));
