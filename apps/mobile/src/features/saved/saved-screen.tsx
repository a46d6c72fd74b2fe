import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { formatStoryCount } from '../../format/format-number';
import { TabHeader } from '../../navigation/tab-header';
import { EmptyState } from '../../ui/empty-state';
import { StoryList } from '../story/story-list';
import { StorySplitView } from '../story/story-split-view';
import { useSavedStories } from './saved-store';

export function SavedScreen(): ReactElement {
  const stories = useSavedStories();
  const sections = useMemo(() => [{ stories }], [stories]);
  return (
    <StorySplitView stories={stories}>
      <TabHeader
        title="Saved"
        subtitle={
          stories.length > 0
            ? `${formatStoryCount(stories.length)} · kept on this device`
            : undefined
        }
      />
      <StoryList
        testID="saved-list"
        sections={sections}
        placeholder={
          <EmptyState
            icon="star-outline"
            title="Star a story to keep it here."
            description="Starred stories stay on this device after they leave the feed, and open offline."
            action={{ label: 'Browse the feed', onPress: () => router.navigate('/') }}
          />
        }
      />
    </StorySplitView>
  );
}
