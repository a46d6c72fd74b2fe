import type { Story } from '@dollar-docket/domain/stories/story';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../../ui/section-header';
import { Separator } from '../../ui/separator';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { useScrollProps } from '../../ui/use-scroll-props';
import { StoryRow, type StoryRowProps } from './story-row';

export interface StorySection {
  title?: string;
  stories: readonly Story[];
}

export type StoryListItem =
  | { type: 'title'; title: string }
  | { type: 'story'; story: Story; isFirst: boolean; isLast: boolean };

interface StoryListProps extends Pick<
  FlashListProps<StoryListItem>,
  'automaticallyAdjustKeyboardInsets' | 'onScroll' | 'refreshControl' | 'testID'
> {
  ref?: Ref<FlashListRef<StoryListItem>>;
  /** A section without stories is omitted. */
  sections: readonly StorySection[];
  header?: ReactElement;
  /** Shown when no section has a story. */
  placeholder?: ReactElement;
  getRowProps?: (story: Story) => Omit<StoryRowProps, 'story'>;
}

/** By default the list follows its first visible row, which scrolls it when the order changes. */
const SCROLL_ANCHORING = { disabled: true };

function flattenSection({ title, stories }: StorySection): StoryListItem[] {
  const items = stories.map((story, index): StoryListItem => ({
    type: 'story',
    story,
    isFirst: index === 0,
    isLast: index === stories.length - 1,
  }));
  return title === undefined || items.length === 0 ? items : [{ type: 'title', title }, ...items];
}

function getItemKey(item: StoryListItem): string {
  return item.type === 'title' ? item.title : item.story.id;
}

function getItemType(item: StoryListItem): string {
  return item.type;
}

/** A virtualized list that draws each section as one card. */
export function StoryList({
  sections,
  header,
  placeholder,
  getRowProps,
  ...listProps
}: StoryListProps): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const items = useMemo(() => sections.flatMap(flattenSection), [sections]);

  function renderItem({ item }: { item: StoryListItem }): ReactElement {
    if (item.type === 'title') {
      return (
        <View style={styles.title}>
          <SectionHeader title={item.title} />
        </View>
      );
    }
    return (
      <View style={[styles.cell, item.isFirst && styles.firstCell, item.isLast && styles.lastCell]}>
        {!item.isFirst && <Separator />}
        <StoryRow story={item.story} {...getRowProps?.(item.story)} />
      </View>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      {...listProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.screenBackground },
  title: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  cell: {
    marginHorizontal: SPACING.lg,
    overflow: 'hidden',
    backgroundColor: colors.cardBackground,
  },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  placeholder: { paddingHorizontal: SPACING.lg },
}));
