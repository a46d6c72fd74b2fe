import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useLayout } from '../hooks/use-layout';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import type { ColorToken } from './theme/colors';
import { SPACING } from './theme/tokens';
import { Tile } from './tile';
import { Touchable } from './touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Shown in a tile before the title. */
  icon?: IconName;
  iconColor?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'textSecondary',
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  // Large text needs the width that the decorative tile would take.
  const hasTile = !useLayout().isLargeText;
  const rowProps = {
    'aria-label': subtitle === undefined ? title : `${title}, ${subtitle}`,
    style: styles.row,
    ...accessibilityProps,
  };
  const content = (
    <>
      {hasTile && leading}
      {hasTile && icon && (
        <Tile>
          <Icon name={icon} color={iconColor} />
        </Tile>
      )}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable feedback="tint" onPress={onPress} {...rowProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
});
