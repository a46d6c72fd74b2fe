import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './app-providers';
import type { AppServices } from './services/app-services';

const ROUTES = require.context('../app', true, /\.tsx?$/);

// This must run before the first render. `RootStack` hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
