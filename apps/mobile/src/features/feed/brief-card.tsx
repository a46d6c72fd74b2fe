import { buildBrief } from '@dollar-docket/domain/stories/brief';
import type { Feed } from '@dollar-docket/domain/stories/feed';
import { getNewsUpdateTime, isNewsStale } from '@dollar-docket/domain/stories/feed-coverage';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatNumber } from '../../format/format-number';
import { formatTimestamp } from '../../format/format-time';
import { useClock } from '../../hooks/use-clock';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING, TYPOGRAPHY } from '../../ui/theme/tokens';
import { BriefHeadline } from './brief-headline';
import { BusiestCategoryButton } from './busiest-category-button';
import { useIsBriefInset } from './use-is-brief-inset';

export function BriefCard({ feed }: { feed: Feed | null }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topStyle = useIsBriefInset()
    ? [styles.insetCard, { marginTop: insets.top + SPACING.sm }]
    : { paddingTop: insets.top + SPACING.sm };
  const brief = useMemo(() => (feed?.stories.length ? buildBrief(feed) : null), [feed]);
  const periodLabel = useClock((now) =>
    feed && isNewsStale(feed, now)
      ? `24 hours to ${formatTimestamp(getNewsUpdateTime(feed), now)}`
      : 'Last 24 hours',
  );

  return (
    <View testID="brief" style={[styles.card, topStyle]}>
      <View style={styles.row}>
        <AppText variant="smallTitle" color="textOnBrand" role="heading">
          Dollar Docket
        </AppText>
        <IconButton
          icon="settings-outline"
          label="Settings"
          color="textOnBrand"
          backgroundColor="brandControlBackground"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {brief ? (
        <View style={[styles.row, styles.summaryRow]}>
          <View accessible style={styles.summary}>
            <AppText variant="overline" color="textOnBrandSecondary">
              {periodLabel}
            </AppText>
            <AppText variant="display" color="textOnBrand" isNumeric>
              {formatNumber(brief.storyCount)}
              <AppText variant="sectionTitle" color="textOnBrand" weight="600" style={styles.unit}>
                {brief.storyCount === 1 ? ' story' : ' stories'}
              </AppText>
            </AppText>
          </View>
          {brief.busiestCategory && <BusiestCategoryButton {...brief.busiestCategory} />}
        </View>
      ) : (
        <AppText variant="callout" color="textOnBrandSecondary" weight="500" style={styles.tagline}>
          US financial crime and money news, ranked and free of duplicates.
        </AppText>
      )}
      {brief?.topStories.map((story, index) => (
        <BriefHeadline key={story.id} story={story} rank={index + 1} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.brandBackground,
  },
  insetCard: { marginHorizontal: SPACING.lg, paddingTop: SPACING.md, borderRadius: RADII.sheet },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  summaryRow: { alignItems: 'flex-start' },
  summary: { flexShrink: 1 },
  // On iOS and Android, the line height of a nested text can apply to the whole line.
  unit: { lineHeight: TYPOGRAPHY.display.lineHeight },
  tagline: { marginBottom: SPACING.lg },
}));
