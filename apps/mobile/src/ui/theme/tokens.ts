import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { tag: 8, tile: 12, control: 14, card: 20, sheet: 32, capsule: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
/** The widest that a form or a column of text grows on a tablet. */
export const READABLE_WIDTH = 620;
/** The text scale limit for labels inside controls of a fixed size. */
export const CONTROL_MAX_FONT_SCALE = 1.3;

export const FLOATING_SHADOW = '0 6px 16px rgba(20, 22, 28, 0.14)';

export const TYPOGRAPHY = {
  display: { fontSize: 46, lineHeight: 52, fontWeight: '700', letterSpacing: -1.3 },
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.6 },
  smallTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.5 },
  sectionTitle: { fontSize: 19, lineHeight: 24, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '500', letterSpacing: -0.2 },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.2 },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
