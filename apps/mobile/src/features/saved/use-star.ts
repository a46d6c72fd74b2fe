import type { Story } from '@dollar-docket/domain/stories/story';

import { playHaptic } from '../../ui/haptics';
import type { IconName } from '../../ui/icon';
import { showSaveFailure, showToast } from '../../ui/toast-store';
import { removeSavedStory, savedStories, saveStory } from './saved-store';

interface StarControl {
  isSaved: boolean;
  icon: IconName;
  label: string;
  toggleStar: () => void;
}

async function toggleSavedStory(story: Story): Promise<void> {
  const savedStory = savedStories.getRecords().get(story.id);
  if (!savedStory) {
    await saveStory(story, new Date().toISOString());
    playHaptic('success');
    return;
  }
  await removeSavedStory(story.id);
  showToast('Removed from Saved', {
    label: 'Undo',
    onPress: () => void saveStory(savedStory.story, savedStory.savedAt).catch(showSaveFailure),
  });
}

export function useStar(story: Story): StarControl {
  const isSaved = savedStories.useRecords((records) => records.has(story.id));
  return {
    isSaved,
    icon: isSaved ? 'star' : 'star-outline',
    label: isSaved ? 'Unstar' : 'Star',
    toggleStar: () => void toggleSavedStory(story).catch(showSaveFailure),
  };
}
