import type { FlexWidgetStyle, HexColor, TextWidgetStyle } from 'react-native-android-widget';

import type { Colors, ColorToken } from '../../../ui/theme/colors';
import { HORIZONTAL_PADDING_DP, type WidgetMetrics } from './widget-metrics';

const CORNER_RADIUS_DP = 20;

type ContainerName = 'card' | 'header' | 'rows' | 'row' | 'horizontal' | 'emptyState';
type TextName =
  'appName' | 'updateLabel' | 'rank' | 'headline' | 'amount' | 'details' | 'emptyTitle';

export type WidgetStyles = Record<ContainerName, FlexWidgetStyle> &
  Record<TextName, TextWidgetStyle>;

export function createWidgetStyles(themeColors: Colors, metrics: WidgetMetrics): WidgetStyles {
  const colors = themeColors as Record<ColorToken, HexColor>;
  const { textScale, headlineFontSize: fontSize } = metrics;
  const section = { width: 'match_parent', paddingHorizontal: HORIZONTAL_PADDING_DP } as const;
  return {
    card: {
      width: 'match_parent',
      height: 'match_parent',
      borderRadius: CORNER_RADIUS_DP,
      backgroundColor: colors.cardBackground,
    },
    header: {
      ...section,
      height: metrics.headerHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      borderTopLeftRadius: CORNER_RADIUS_DP,
      borderTopRightRadius: CORNER_RADIUS_DP,
      backgroundColor: colors.brandBackground,
    },
    rows: { ...section, flex: 1, flexGap: 1, flexGapColor: colors.separator },
    row: { flex: 1, width: 'match_parent', justifyContent: 'center' },
    horizontal: { flexDirection: 'row' },
    emptyState: { ...section, flex: 1, justifyContent: 'center' },
    appName: { color: colors.textOnBrand, fontSize: 13 * textScale, fontWeight: '700' },
    updateLabel: { color: colors.textOnBrand, fontSize: 11 * textScale },
    rank: { color: colors.textPrimary, fontSize, fontWeight: '700', width: metrics.rankWidth },
    headline: { color: colors.textPrimary, fontSize, fontWeight: '500' },
    amount: { color: colors.amountText, fontSize, fontWeight: '700' },
    details: { color: colors.textSecondary, fontSize: 12 * textScale, marginTop: 3 },
    emptyTitle: { color: colors.textPrimary, fontSize: 16 * textScale, fontWeight: '700' },
  };
}
