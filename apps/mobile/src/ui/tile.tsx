import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from './theme/colors';
import { useColors } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

const TILE_SIZE = 40;

interface TileProps {
  backgroundColor?: ColorToken;
  children?: ReactNode;
}

/** The rounded square at the start of a row, which holds an icon, an initial or a score. */
export function Tile({ backgroundColor = 'controlBackground', children }: TileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[backgroundColor] }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
