import {
  CATEGORIES,
  CATEGORY_GROUP_LABELS,
  CATEGORY_KEYS,
  type CategoryGroupKey,
} from '@dollar-docket/domain/categories/category';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { CATEGORY_ICONS, getCategoryColor } from '../../ui/category-appearance';
import { ChoiceRow } from '../../ui/choice-row';
import { playHaptic } from '../../ui/haptics';
import { RowGroup } from '../../ui/row-group';
import { TextButton } from '../../ui/text-button';
import { SPACING } from '../../ui/theme/tokens';
import { showSaveFailure } from '../../ui/toast-store';
import { digestSettings, setCategoriesSelected } from './digest-settings';

export function DigestCategoryGroup({ group }: { group: CategoryGroupKey }): ReactElement {
  const { notifyCategories } = digestSettings.useValue();
  const categories = CATEGORY_KEYS.filter((category) => CATEGORIES[category].group === group);
  const isGroupSelected = categories.every((category) => notifyCategories.includes(category));
  const actionLabel = isGroupSelected ? 'Clear' : 'Select all';

  function toggleGroup(): void {
    playHaptic('selection');
    setCategoriesSelected(categories, !isGroupSelected).catch(showSaveFailure);
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
          {CATEGORY_GROUP_LABELS[group]}
        </AppText>
        <TextButton
          label={actionLabel}
          aria-label={`${actionLabel}: ${CATEGORY_GROUP_LABELS[group]}`}
          onPress={toggleGroup}
        />
      </View>
      <RowGroup>
        {categories.map((category) => {
          const isSelected = notifyCategories.includes(category);
          return (
            <ChoiceRow
              key={category}
              role="checkbox"
              title={CATEGORIES[category].label}
              icon={CATEGORY_ICONS[category]}
              iconColor={getCategoryColor(category)}
              isChecked={isSelected}
              onPress={() =>
                void setCategoriesSelected([category], !isSelected).catch(showSaveFailure)
              }
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
