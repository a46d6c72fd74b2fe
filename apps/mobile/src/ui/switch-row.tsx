import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';
import { useColors } from './theme/theme';
import { SPACING } from './theme/tokens';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ label, value, onValueChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.row}>
      <View aria-hidden style={styles.label}>
        <AppText>{label}</AppText>
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        hitSlop={SPACING.md}
        thumbColor={colors.textOnAction}
        trackColor={{ false: colors.chartBar, true: colors.brandControlBackground }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
