import type { Story } from '@dollar-docket/domain/stories/story';
import { router } from 'expo-router';
import { createContext, useContext } from 'react';
import { create } from 'zustand';

interface StorySelection {
  /** The story in the adjacent pane. Undefined where there is no such pane. */
  selectedStoryId?: string;
  showStory: (story: Story) => void;
}

/**
 * Passes the tapped copy to the story screen, because a sync may have evicted it
 * from the cache.
 */
export const useTappedStoryStore = create<{ story: Story | null }>(() => ({ story: null }));

function openStoryScreen(story: Story): void {
  useTappedStoryStore.setState({ story });
  router.navigate({ pathname: '/story/[id]', params: { id: story.id } });
}

export const StorySelectionContext = createContext<StorySelection | null>(null);

export function useStorySelection(): StorySelection {
  return useContext(StorySelectionContext) ?? { showStory: openStoryScreen };
}
