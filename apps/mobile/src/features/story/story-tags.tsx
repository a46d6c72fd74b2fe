import { CATEGORIES, type CategoryKey } from '@dollar-docket/domain/categories/category';
import type { Watch } from '@dollar-docket/domain/watches/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { CATEGORY_ICONS, getCategoryColor } from '../../ui/category-appearance';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';

interface StoryTagsProps {
  category: CategoryKey;
  watches: readonly Watch[];
  isUnread?: boolean;
}

/** The category label, followed by a tag for each matching watch. */
export function StoryTags({ category, watches, isUnread = false }: StoryTagsProps): ReactElement {
  const styles = useStyles();
  const categoryColor = getCategoryColor(category);
  return (
    <View style={styles.tags}>
      <View style={styles.label}>
        <Icon name={CATEGORY_ICONS[category]} size={14} color={categoryColor} />
        <AppText variant="caption" color={categoryColor} style={styles.text}>
          {CATEGORIES[category].label}
        </AppText>
      </View>
      {watches.map((watch) => (
        <View key={watch.id} testID="watch-tag" style={[styles.label, styles.tag]}>
          <Icon name="eye" size={12} color="cardBackground" />
          <AppText variant="caption" color="cardBackground" numberOfLines={1} style={styles.text}>
            {watch.term}
          </AppText>
        </View>
      ))}
      {isUnread && (
        <View style={[styles.tag, styles.unreadTag]}>
          <AppText variant="caption" color="textOnBrand">
            New
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 1,
  },
  text: { flexShrink: 1 },
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.tag,
    backgroundColor: colors.textPrimary,
  },
  unreadTag: { backgroundColor: colors.brandBackground },
}));
