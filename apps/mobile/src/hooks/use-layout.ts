import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TABLET_MIN_WIDTH = 768;
const MAX_LIST_PANE_WIDTH = 480;
const LARGE_TEXT_FONT_SCALE = 1.2;

interface Layout {
  isTablet: boolean;
  /** True when rows should stack their content instead of placing it side by side. */
  isLargeText: boolean;
  /** The width of the list beside the story pane on a tablet; the safe area's width on a phone. */
  listPaneWidth: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const isTablet = width >= TABLET_MIN_WIDTH;
  return {
    isTablet,
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    listPaneWidth: isTablet ? Math.min(MAX_LIST_PANE_WIDTH, safeWidth / 2) : safeWidth,
  };
}
