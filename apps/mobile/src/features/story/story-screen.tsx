import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '../../navigation/message-screen';
import { StackHeader } from '../../navigation/stack-header';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { SkeletonRows } from './skeleton-rows';
import { StoryDetails } from './story-details';
import { StoryToolbar } from './story-toolbar';
import { useStoryLookup } from './use-story-lookup';

function StoryLookupResult({ storyId }: { storyId: string }): ReactElement {
  const { lookup, retryLookup } = useStoryLookup(storyId);
  switch (lookup.status) {
    case 'found':
      return (
        <Screen>
          <StackHeader>
            <StoryToolbar story={lookup.story} />
          </StackHeader>
          <StoryDetails story={lookup.story} />
        </Screen>
      );
    case 'loading':
      return (
        <Screen>
          <StackHeader />
          <ScrollContent>
            <SkeletonRows />
          </ScrollContent>
        </Screen>
      );
    case 'sync_failed':
      return (
        <MessageScreen
          icon="cloud-offline-outline"
          title="This story couldn't be loaded."
          description="It isn't on this device. Check your connection and try again."
          action={{ label: 'Try again', onPress: retryLookup }}
        />
      );
    case 'not_found':
      return (
        <MessageScreen
          icon="newspaper-outline"
          title="This story is no longer available."
          description="Older stories leave the feed. Star a story to keep it for good."
          action={{ label: 'Go to the feed', onPress: () => router.dismissTo('/') }}
        />
      );
  }
}

export function StoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoryLookupResult key={id} storyId={id} />;
}
