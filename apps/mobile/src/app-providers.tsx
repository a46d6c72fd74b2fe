import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext, type AppServices } from './services/app-services';
import { hydrateLaunchStores } from './storage/hydrate-stores';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Provides `services`, and renders nothing until the first screen's data and icons have loaded. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([hydrateLaunchStores(), loadAsync(Ionicons.font)]).then(() =>
      setIsReady(true),
    );
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>{children}</ServicesContext>
    </GestureHandlerRootView>
  );
}
