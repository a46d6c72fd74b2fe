import {
  CATEGORIES,
  CATEGORY_KEYS,
  type CategoryKey,
} from '@dollar-docket/domain/categories/category';
import {
  countStoriesByCategory,
  type CategoryFilter,
} from '@dollar-docket/domain/stories/category-filter';
import type { Story } from '@dollar-docket/domain/stories/story';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { formatStoryCount } from '../../format/format-number';
import { AppText } from '../../ui/app-text';
import { CATEGORY_ICONS, getCategoryColor } from '../../ui/category-appearance';
import { playHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { setFilter } from './feed-view-store';

/** The part of the previous chip that stays visible when the selected chip scrolls into view. */
const SELECTED_CHIP_MARGIN = 64;

interface CategoryChipsProps {
  stories: readonly Story[];
  filter: CategoryFilter;
}

export function CategoryChips({ stories, filter }: CategoryChipsProps): ReactElement {
  const styles = useStyles();
  const storyCounts = useMemo(() => countStoriesByCategory(stories), [stories]);
  const categories = CATEGORY_KEYS.filter(
    (category) => filter.group === null || CATEGORIES[category].group === filter.group,
  );

  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<CategoryKey, number>>>({});
  const selectedOffset = filter.category === null ? undefined : chipOffsets[filter.category];
  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_MARGIN) });
  }, [selectedOffset]);

  function toggleCategory(category: CategoryKey): void {
    playHaptic('selection');
    setFilter({ ...filter, category: category === filter.category ? null : category });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {categories.map((category) => {
        const isSelected = category === filter.category;
        const selectedColor = isSelected ? 'screenBackground' : undefined;
        const storyCount = storyCounts.get(category) ?? 0;
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-label={`${CATEGORIES[category].label}, ${formatStoryCount(storyCount)}`}
            aria-checked={isSelected}
            onPress={() => toggleCategory(category)}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [category]: layout.x }))
            }
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Icon
                name={CATEGORY_ICONS[category]}
                size={16}
                color={selectedColor ?? getCategoryColor(category)}
              />
              <AppText variant="callout" weight="500" color={selectedColor}>
                {CATEGORIES[category].shortLabel}
              </AppText>
              <AppText variant="callout" color={selectedColor ?? 'textSecondary'} isNumeric>
                {storyCount}
              </AppText>
              {isSelected && <Icon name="close" size={16} color={selectedColor} />}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.capsule,
    backgroundColor: colors.cardBackground,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
}));
