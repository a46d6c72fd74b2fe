import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/app-services';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme/tokens';
import { useStar } from '../saved/use-star';
import { watchSource } from '../watches/watch-source';
import { Headline } from './headline';
import { ReactionPicker } from './reaction-picker';
import { shareArticle } from './share-article';
import { closeStoryActions, type StoryActionsTarget } from './story-actions-store';
import { StoryTags } from './story-tags';

function runAction(action: () => void): void {
  closeStoryActions();
  action();
}

export function StoryActionsSheet({ story, article }: StoryActionsTarget): ReactElement {
  const { systemUi } = useServices();
  const star = useStar(story);
  return (
    <Sheet
      onDismiss={closeStoryActions}
      header={
        <>
          <StoryTags category={story.category} watches={[]} />
          <Headline article={article} variant="heading" role="heading" numberOfLines={4} />
        </>
      }
    >
      <View style={styles.actions}>
        <ReactionPicker storyId={story.id} onSelect={closeStoryActions} />
        <RowGroup>
          <ListRow
            icon="share-outline"
            title="Share"
            onPress={() => runAction(() => shareArticle(systemUi, article))}
          />
          <ListRow
            icon={star.icon}
            iconColor={star.isSaved ? 'starSelected' : undefined}
            title={star.label}
            onPress={() => runAction(star.toggleStar)}
          />
          <ListRow
            icon="eye-outline"
            title="Watch source"
            subtitle={article.sourceName}
            onPress={() => runAction(() => watchSource(article.sourceName))}
          />
        </RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.md } });
