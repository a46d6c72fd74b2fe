import { Stack, usePathname, useSegments } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutomaticSync } from '../features/feed/use-automatic-sync';
import { useNotifications } from '../features/notifications/use-notifications';
import { StoryActionsSheet } from '../features/story/story-actions-sheet';
import { closeStoryActions, useStoryActionsStore } from '../features/story/story-actions-store';
import { useClockUpdates } from '../hooks/use-clock';
import { hydrateStores } from '../storage/hydrate-stores';
import { SPACING } from '../ui/theme/tokens';
import { ToastHost } from '../ui/toast-host';
import { showToast } from '../ui/toast-store';
import { useTabBarOffsets } from './tab-bar-metrics';

async function hydrateRemainingStores(): Promise<void> {
  if (await hydrateStores()) return;
  showToast("Some of your data couldn't be loaded. Nothing was deleted.");
}

/** The navigator, the overlays above it, and the effects that run for the app's lifetime. */
export function RootStack(): ReactElement {
  const actionsTarget = useStoryActionsStore((state) => state.target);
  const { topOffset, bottomOffset } = useTabBarOffsets();
  const isTabBarVisible = useSegments()[0] === '(tabs)';
  const pathname = usePathname();
  useEffect(() => void hydrateRemainingStores(), []);
  useClockUpdates();
  useAutomaticSync();
  useNotifications();
  // A widget or notification link can change the screen under the open sheet.
  useEffect(() => closeStoryActions(), [pathname]);

  return (
    <>
      <View
        aria-hidden={actionsTarget !== null}
        collapsable={false}
        onLayout={SplashScreen.hide}
        style={StyleSheet.absoluteFill}
      >
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="watch-form" options={{ presentation: 'modal' }} />
        </Stack>
      </View>
      <ToastHost bottomOffset={(isTabBarVisible ? topOffset : bottomOffset) + SPACING.md} />
      {actionsTarget && <StoryActionsSheet {...actionsTarget} />}
    </>
  );
}
