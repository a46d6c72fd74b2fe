import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext, type AppServices } from './services/app-services';
import { hydrateLaunchStores, hydrateStores } from './storage/hydrate-stores';
import { showToast } from './ui/toast-store';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

async function loadRemainingData(): Promise<void> {
  if (!(await hydrateStores()))
    showToast("Some of your data couldn't be loaded. Nothing was deleted.");
}

/** Provides `services`, and keeps the splash screen until the first screen's data and icons load. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([hydrateLaunchStores(), loadAsync(Ionicons.font)]).then(() =>
      setIsReady(true),
    );
  }, []);

  useEffect(() => {
    if (isReady) void loadRemainingData();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </GestureHandlerRootView>
  );
}
