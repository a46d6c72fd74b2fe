import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../ui/row-group';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { Tile } from '../../ui/tile';

const ROW_COUNT = 6;
const LINE_WIDTHS = ['35%', '95%', '75%', '50%'] as const;

export function SkeletonRows(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading stories">
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Tile />
            <View style={styles.lines}>
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: 10 },
  line: {
    height: SPACING.md,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBackground,
  },
}));
