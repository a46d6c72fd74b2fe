import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { ScalingPressable } from './scaling-pressable';
import { createThemedStyles, useColors } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = variant === 'primary' ? 'textOnBrand' : 'textPrimary';
  return (
    <ScalingPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <AppText variant="heading" color={labelColor} style={styles.label}>
        {label}
      </AppText>
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} color={labelColor} />
      )}
    </ScalingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.brandBackground },
  secondary: { backgroundColor: colors.controlBackground },
  label: { flexShrink: 1, textAlign: 'center' },
}));
