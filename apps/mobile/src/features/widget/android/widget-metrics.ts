import { TOP_STORY_COUNT } from '@dollar-docket/domain/stories/ranking';

export const HORIZONTAL_PADDING_DP = 14;

const HEADER_HEIGHT_DP = 30;
const RANK_WIDTH_DP = 18;
const DETAILS_HEIGHT_DP = 20;
const ROW_PADDING_DP = 4;
const MIN_ROW_HEIGHT_DP = 24;
const MIN_DETAILED_ROW_HEIGHT_DP = 84;
const MIN_WIDTH_DP = 250;
/** The height of a one-line TextView in Roboto, including its font padding. */
const LINE_HEIGHT_EM = 1.33;

export interface WidgetSize {
  width: number;
  height: number;
}

/** Lengths are in dp. */
export interface WidgetMetrics {
  /** The user's font scale, limited to the value at which the header and three rows still fit. */
  textScale: number;
  headerHeight: number;
  rankWidth: number;
  headlineFontSize: number;
  headlineWidthEm: number;
  maxLineCount: number;
  hasDetails: boolean;
}

export function calculateWidgetMetrics(
  { width, height }: WidgetSize,
  fontScale: number,
): WidgetMetrics {
  const minHeight = HEADER_HEIGHT_DP + TOP_STORY_COUNT * MIN_ROW_HEIGHT_DP;
  const textScale = Math.max(1, Math.min(fontScale, width / MIN_WIDTH_DP, height / minHeight));
  const unscaledRowHeight = (height / textScale - HEADER_HEIGHT_DP) / TOP_STORY_COUNT;
  const hasDetails = unscaledRowHeight >= MIN_DETAILED_ROW_HEIGHT_DP;
  const headlineFontSize = (hasDetails ? 15 : 13) * textScale;
  const headlineHeight =
    (unscaledRowHeight - ROW_PADDING_DP - (hasDetails ? DETAILS_HEIGHT_DP : 0)) * textScale;
  const rankWidth = RANK_WIDTH_DP * textScale;
  return {
    textScale,
    headerHeight: HEADER_HEIGHT_DP * textScale,
    rankWidth,
    headlineFontSize,
    headlineWidthEm: (width - 2 * HORIZONTAL_PADDING_DP - rankWidth) / headlineFontSize,
    maxLineCount: Math.max(1, Math.floor(headlineHeight / (headlineFontSize * LINE_HEIGHT_EM))),
    hasDetails,
  };
}
