import { CATEGORIES, type CategoryKey } from '@dollar-docket/domain/categories/category';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatStoryCount } from '../../format/format-number';
import { AppText } from '../../ui/app-text';
import { CATEGORY_ICONS } from '../../ui/category-appearance';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { selectCategory } from './feed-view-store';

interface BusiestCategoryButtonProps {
  category: CategoryKey;
  storyCount: number;
}

export function BusiestCategoryButton({
  category,
  storyCount,
}: BusiestCategoryButtonProps): ReactElement {
  const styles = useStyles();
  const { label, shortLabel } = CATEGORIES[category];
  return (
    <Touchable
      aria-label={`Busiest category: ${label}, ${formatStoryCount(storyCount)}`}
      accessibilityHint="Filters the feed"
      onPress={() => selectCategory(category)}
      style={styles.button}
    >
      <AppText variant="overline" color="textOnBrandSecondary">
        Busiest
      </AppText>
      <View style={styles.chip}>
        <Icon name={CATEGORY_ICONS[category]} size={15} color="textOnBrand" />
        <AppText variant="footnote" weight="600" color="textOnBrand" style={styles.label}>
          {shortLabel} · {storyCount}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { maxWidth: '100%', gap: SPACING.sm, paddingBottom: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.brandControlBackground,
  },
  label: { flexShrink: 1 },
}));
