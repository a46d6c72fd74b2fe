import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from './theme/colors';
import { useColors } from './theme/theme';
import { TYPOGRAPHY } from './theme/tokens';

type TextVariant = keyof typeof TYPOGRAPHY;

/** Titles scale less than body text, as the system's own do, so that long words still fit. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  largeTitle: 1.4,
  title: 1.5,
  smallTitle: 1.5,
  sectionTitle: 1.7,
};

/** Android scales `lineHeight` without regard to `maxFontSizeMultiplier`. */
const NATURAL_LINE_HEIGHT: TextStyle = { lineHeight: undefined };
const TABULAR_NUMERALS: TextStyle = { fontVariant: ['tabular-nums'] };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: '400' | '500' | '600' | '700';
  /** Gives digits equal widths, for numbers that change or line up in a column. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight = TYPOGRAPHY[variant].fontWeight,
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], fontWeight: weight },
        textProps.maxFontSizeMultiplier !== undefined && NATURAL_LINE_HEIGHT,
        isNumeric && TABULAR_NUMERALS,
        style,
      ]}
      {...textProps}
    />
  );
}
