import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme/theme';
import { READABLE_WIDTH, SPACING } from '../../ui/theme/tokens';
import { StoryDetails } from './story-details';
import { StoryToolbar } from './story-toolbar';

/** The story screen in its tablet form, beside a list. */
export function StoryPane({ story }: { story: Story | undefined }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!story) {
    return (
      <View style={[styles.pane, styles.emptyPane]}>
        <Icon name="newspaper-outline" size={44} color="chartBar" />
        <AppText color="textSecondary">Story details appear here.</AppText>
      </View>
    );
  }
  return (
    <View testID="story-pane" style={[styles.pane, { paddingTop: insets.top }]}>
      <View style={styles.toolbar}>
        <StoryToolbar story={story} />
      </View>
      <StoryDetails key={story.id} story={story} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.separator },
  emptyPane: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  toolbar: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
