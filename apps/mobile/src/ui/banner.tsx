import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { createThemedStyles } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

interface BannerProps {
  icon: IconName;
  message: string;
  variant?: 'neutral' | 'caution';
  action?: ButtonProps;
}

export function Banner({ icon, message, variant = 'neutral', action }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles[variant]]}>
      <View style={styles.content}>
        <Icon name={icon} size={18} />
        <AppText variant="callout" weight="500" role="alert" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.control },
  neutral: { backgroundColor: colors.controlBackground },
  caution: { backgroundColor: colors.amountBackground },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
}));
