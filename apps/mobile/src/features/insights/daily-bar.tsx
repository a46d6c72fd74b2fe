import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../../ui/app-text';
import { DATA_TIMING } from '../../ui/theme/motion';
import { createThemedStyles } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';

const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 2;
const NO_DATA_BAR_HEIGHT = 18;
const LABEL_MAX_FONT_SCALE = 1.15;

interface DailyBarProps {
  /** The day's count relative to the largest, from 0 to 1. Null if the day has no data. */
  proportion: number | null;
  description: string;
  /** Drawn above and below the bar, where there is room for them. */
  labels?: { value: string; day: string };
  isSelected: boolean;
  onPress: () => void;
}

export function DailyBar({
  proportion,
  description,
  labels,
  isSelected,
  onPress,
}: DailyBarProps): ReactElement {
  const styles = useStyles();
  const height =
    proportion === null ? NO_DATA_BAR_HEIGHT : MIN_BAR_HEIGHT + proportion * MAX_BAR_HEIGHT;
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, DATA_TIMING) }));
  const labelProps = {
    variant: 'caption',
    weight: isSelected ? '700' : '400',
    color: isSelected ? 'textPrimary' : 'textSecondary',
    maxFontSizeMultiplier: LABEL_MAX_FONT_SCALE,
  } as const;
  return (
    <Pressable
      role="radio"
      aria-label={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      {labels && <AppText {...labelProps}>{labels.value}</AppText>}
      <Animated.View
        style={[
          styles.bar,
          isSelected && styles.selectedBar,
          proportion === null && styles.noDataBar,
          heightStyle,
        ]}
      />
      {labels && <AppText {...labelProps}>{labels.day}</AppText>}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  bar: {
    width: '78%',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.chartBar,
    backgroundColor: colors.chartBar,
  },
  selectedBar: { borderColor: colors.starSelected, backgroundColor: colors.brandBackground },
  noDataBar: { borderStyle: 'dashed', backgroundColor: 'transparent' },
}));
