import { useContext } from 'react';

import { useLayout } from '../../hooks/use-layout';
import { ColorSchemeContext } from '../../ui/theme/theme';

/**
 * Returns true if the brief must start below the status bar. On a tablet the status bar also spans
 * the story pane, and no icon color is legible on both the brand color and a dark pane.
 */
export function useIsBriefInset(): boolean {
  const { isTablet } = useLayout();
  return useContext(ColorSchemeContext) === 'dark' && isTablet;
}
