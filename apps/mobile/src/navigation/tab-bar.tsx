import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countUnreadStories, useWatchActivity } from '../features/watches/use-watch-activity';
import { useLayout } from '../hooks/use-layout';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/icon';
import { ScalingPressable } from '../ui/scaling-pressable';
import { createThemedStyles } from '../ui/theme/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '../ui/theme/tokens';
import { TAB_BAR_HEIGHT, useTabBarOffsets } from './tab-bar-metrics';
import { TabButton } from './tab-button';
import { TABS } from './tabs';

function openSearch(): void {
  playHaptic('impact');
  router.navigate('/search');
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { listPaneWidth } = useLayout();
  const { bottomOffset } = useTabBarOffsets();
  const unreadStoryCount = countUnreadStories(useWatchActivity());

  function selectTab(tabIndex: number): void {
    const route = state.routes[tabIndex];
    if (!route) return;
    // `useScrollToTop` listens for this event on the selected tab.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (tabIndex === state.index) return;
    playHaptic('selection');
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[styles.container, { bottom: bottomOffset, left: insets.left, width: listPaneWidth }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab, tabIndex) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={tabIndex === state.index}
            unreadCount={tab.routeName === 'watches' ? unreadStoryCount : 0}
            onPress={() => selectTab(tabIndex)}
          />
        ))}
      </View>
      <ScalingPressable aria-label="Search" onPress={openSearch} style={styles.searchButton}>
        <Icon name="search" size={26} color="textOnBrand" />
      </ScalingPressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.capsule,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.tabBarBorder,
    backgroundColor: colors.tabBar,
    boxShadow: FLOATING_SHADOW,
  },
  searchButton: {
    width: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.brandBackground,
    boxShadow: FLOATING_SHADOW,
  },
}));
