import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useMissingFeedSync } from '../features/feed/use-missing-feed-sync';
import { BottomOverlayHeightContext } from '../ui/use-scroll-props';
import { TabBar } from './tab-bar';
import { useTabBarOffsets } from './tab-bar-metrics';
import { TABS } from './tabs';

export function TabsLayout(): ReactElement {
  const { topOffset } = useTabBarOffsets();
  useMissingFeedSync();
  return (
    <BottomOverlayHeightContext value={topOffset}>
      {/*
        On iOS, a tab that is detached during an animation can render black, so there is none.
        Disabling detachment instead would give hidden rows a height of 0, and a list would mount
        all of them.
      */}
      <Tabs
        screenOptions={{ headerShown: false, animation: 'none', freezeOnBlur: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} options={{ title: tab.title }} />
        ))}
      </Tabs>
    </BottomOverlayHeightContext>
  );
}
