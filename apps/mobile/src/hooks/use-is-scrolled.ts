import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

export const TOP_SCROLL_TOLERANCE = 8;

/** Returns whether a list is scrolled away from its top, and the list's `onScroll` handler. */
export function useIsScrolled(): [isScrolled: boolean, onScroll: ScrollViewProps['onScroll']] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [
    isScrolled,
    (event) => setIsScrolled(event.nativeEvent.contentOffset.y > TOP_SCROLL_TOLERANCE),
  ];
}
