import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatNewStoryCount } from '../format/format-number';
import { AppText } from '../ui/app-text';
import { CountBadge } from '../ui/count-badge';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme/theme';
import { RADII } from '../ui/theme/tokens';
import { Touchable } from '../ui/touchable';
import { TABS, type Tab } from './tabs';

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function TabButton({ tab, isSelected, unreadCount, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'tabSelected' : 'tabInactive';
  const label = unreadCount > 0 ? `${tab.title}, ${formatNewStoryCount(unreadCount)}` : tab.title;
  // iOS has no tab trait, so there the label states the role and the position.
  const isIos = Platform.OS === 'ios';
  return (
    <Touchable
      role={isIos ? 'button' : 'tab'}
      aria-label={isIos ? `${label}, tab, ${TABS.indexOf(tab) + 1} of ${TABS.length}` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={22} color={color} />
      <AppText variant="badge" color={color} allowFontScaling={false}>
        {tab.title}
      </AppText>
      <CountBadge count={unreadCount} variant="tab" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  selected: { backgroundColor: colors.tabSelectedBackground },
}));
