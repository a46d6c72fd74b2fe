import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';

import { useServices } from '../../services/app-services';
import { IconButton } from '../../ui/icon-button';
import { useStar } from '../saved/use-star';
import { shareArticle } from './share-article';

export function StoryToolbar({ story }: { story: Story }): ReactElement {
  const { systemUi } = useServices();
  const star = useStar(story);
  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share"
        onPress={() => shareArticle(systemUi, story)}
      />
      <IconButton
        icon={star.icon}
        label={star.label}
        color={star.isSaved ? 'starSelected' : 'textPrimary'}
        onPress={star.toggleStar}
      />
    </>
  );
}
