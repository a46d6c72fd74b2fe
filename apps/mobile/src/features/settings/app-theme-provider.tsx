import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../../services/app-services';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/theme/colors';
import { ColorSchemeContext, type ColorScheme } from '../../ui/theme/theme';
import { themeSetting } from './theme-store';

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.screenBackground },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_COLORS.screenBackground } },
};

/** Applies the theme setting to the screens, the navigator, the status bar and system dialogs. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemUi } = useServices();
  const theme = themeSetting.useValue();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const navigationTheme = NAVIGATION_THEMES[colorScheme];

  useEffect(() => systemUi.setColorScheme(theme), [systemUi, theme]);
  useEffect(
    () => void setBackgroundColorAsync(navigationTheme.colors.background),
    [navigationTheme],
  );

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
