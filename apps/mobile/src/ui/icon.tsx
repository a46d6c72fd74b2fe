import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from './theme/colors';
import { useColors } from './theme/theme';
import { CONTROL_MAX_FONT_SCALE } from './theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      aria-hidden
    />
  );
}
