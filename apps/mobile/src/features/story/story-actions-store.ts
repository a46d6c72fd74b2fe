import type { Story } from '@dollar-docket/domain/stories/story';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { playHaptic } from '../../ui/haptics';
import type { DisplayedArticle } from './displayed-article';

/** Holds the whole story, so that the actions work after a sync evicts it. */
export interface StoryActionsTarget {
  story: Story;
  article: DisplayedArticle;
}

export const useStoryActionsStore = create<{ target: StoryActionsTarget | null }>(() => ({
  target: null,
}));

export function openStoryActions(target: StoryActionsTarget): void {
  Keyboard.dismiss();
  playHaptic('impact');
  useStoryActionsStore.setState({ target });
}

export function closeStoryActions(): void {
  useStoryActionsStore.setState({ target: null });
}
