import type { Story } from '@dollar-docket/domain/stories/story';
import { useEffect, useState } from 'react';

import { useServices, type AppServices } from '../../services/app-services';
import { hydrateStores } from '../../storage/hydrate-stores';
import { syncFeed } from '../feed/sync-feed';
import { findStoredStory } from './find-stored-story';
import { useTappedStoryStore } from './story-selection';

type StoryLookup =
  { status: 'found'; story: Story } | { status: 'loading' | 'sync_failed' | 'not_found' };

function lookUpStory(storyId: string): StoryLookup | undefined {
  const tappedStory = useTappedStoryStore.getState().story;
  const story = tappedStory?.id === storyId ? tappedStory : findStoredStory(storyId);
  return story && { status: 'found', story };
}

async function syncAndLookUpStory(services: AppServices, storyId: string): Promise<StoryLookup> {
  const result = await syncFeed(services, 'manual');
  return (
    lookUpStory(storyId) ?? { status: result === 'download_failed' ? 'sync_failed' : 'not_found' }
  );
}

async function loadStory(services: AppServices, storyId: string): Promise<StoryLookup> {
  await hydrateStores();
  return lookUpStory(storyId) ?? syncAndLookUpStory(services, storyId);
}

/**
 * Resolves `storyId` on the device, then after one sync. It keeps the copy that it finds, so the
 * story stays on screen when it is unstarred or evicted. `storyId` must not change.
 */
export function useStoryLookup(storyId: string): { lookup: StoryLookup; retryLookup: () => void } {
  const services = useServices();
  const [lookup, setLookup] = useState<StoryLookup>(
    () => lookUpStory(storyId) ?? { status: 'loading' },
  );

  // A later link to the same id must find the newest copy.
  useEffect(() => useTappedStoryStore.setState({ story: null }), []);

  useEffect(() => {
    if (lookup.status === 'loading') void loadStory(services, storyId).then(setLookup);
  }, [lookup.status, services, storyId]);

  return { lookup, retryLookup: () => setLookup({ status: 'loading' }) };
}
