import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 60;

const MIN_BOTTOM_OFFSET = 10;
/** The iOS inset has empty space above the home indicator. Android's can be filled with buttons. */
const IOS_INSET_OVERLAP = 14;

/** Returns the distances from the window's bottom edge to the tab bar's bottom and top edges. */
export function useTabBarOffsets(): { bottomOffset: number; topOffset: number } {
  const { bottom } = useSafeAreaInsets();
  const bottomOffset =
    Platform.OS === 'android'
      ? bottom + MIN_BOTTOM_OFFSET
      : Math.max(bottom - IOS_INSET_OVERLAP, MIN_BOTTOM_OFFSET);
  return { bottomOffset, topOffset: bottomOffset + TAB_BAR_HEIGHT };
}
