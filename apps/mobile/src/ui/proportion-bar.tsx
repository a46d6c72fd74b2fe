import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import type { ColorToken } from './theme/colors';
import { DATA_TIMING } from './theme/motion';
import { createThemedStyles, useColors } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

interface ProportionBarProps {
  label: string;
  valueText: string;
  /** The filled share of the bar, from 0 to 1. */
  proportion: number;
  color: ColorToken;
  icon?: IconName;
}

export function ProportionBar({
  label,
  valueText,
  proportion,
  color,
  icon,
}: ProportionBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const width = `${Math.min(1, proportion) * 100}%` as const;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, DATA_TIMING) }));
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="callout" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="callout" weight="700" isNumeric>
          {valueText}
        </AppText>
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  track: { height: 6, borderRadius: RADII.capsule, backgroundColor: colors.controlBackground },
  fill: { height: '100%', borderRadius: RADII.capsule },
}));
