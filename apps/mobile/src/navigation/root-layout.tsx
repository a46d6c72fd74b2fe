import type { ReactElement } from 'react';

import { AppThemeProvider } from '../features/settings/app-theme-provider';
import { RootStack } from './root-stack';

export function RootLayout(): ReactElement {
  return (
    <AppThemeProvider>
      <RootStack />
    </AppThemeProvider>
  );
}
