import {
  CATEGORY_GROUP_KEYS,
  CATEGORY_GROUP_LABELS,
  type CategoryGroupKey,
} from '@dollar-docket/domain/categories/category';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { playHaptic } from '../../ui/haptics';
import { createThemedStyles } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { setFilter, useFeedViewStore } from './feed-view-store';

function selectGroup(group: CategoryGroupKey | null): void {
  playHaptic('selection');
  setFilter({ group, category: null });
}

export function GroupTabs(): ReactElement {
  const styles = useStyles();
  const selectedGroup = useFeedViewStore((state) => state.filter.group);
  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      contentContainerStyle={styles.tabs}
    >
      {[null, ...CATEGORY_GROUP_KEYS].map((group) => {
        const isSelected = group === selectedGroup;
        const label = group === null ? 'All' : CATEGORY_GROUP_LABELS[group];
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectGroup(group)}
            style={styles.tab}
          >
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <AppText
                variant="callout"
                weight={isSelected ? '700' : '500'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { paddingHorizontal: SPACING.sm },
  tab: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 10 },
  label: { paddingVertical: SPACING.xs, borderBottomWidth: 2, borderBottomColor: 'transparent' },
  selectedLabel: { borderBottomColor: colors.textPrimary },
}));
