import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber, formatStoryCount } from '../../format/format-number';
import { Card } from '../../ui/card';
import type { IconName } from '../../ui/icon';
import { ProportionBar } from '../../ui/proportion-bar';
import type { ColorToken } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';

interface CountBar {
  label: string;
  storyCount: number;
  color: ColorToken;
  icon?: IconName;
  onPress: () => void;
}

interface CountBarsProps {
  bars: readonly CountBar[];
  accessibilityHint: string;
}

/** A card of pressable bars, scaled to the largest story count. */
export function CountBars({ bars, accessibilityHint }: CountBarsProps): ReactElement {
  const largestCount = Math.max(...bars.map((bar) => bar.storyCount));
  return (
    <Card style={styles.card}>
      {bars.map(({ storyCount, onPress, ...barProps }) => (
        <Touchable
          key={barProps.label}
          aria-label={`${barProps.label}, ${formatStoryCount(storyCount)}`}
          accessibilityHint={accessibilityHint}
          onPress={onPress}
          style={styles.row}
        >
          <ProportionBar
            {...barProps}
            valueText={formatNumber(storyCount)}
            proportion={storyCount / largestCount}
          />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  row: { paddingVertical: SPACING.sm },
});
