import type { Story } from '@dollar-docket/domain/stories/story';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/use-layout';
import { Screen } from '../../ui/screen';
import { StoryPane } from './story-pane';
import { StorySelectionContext } from './story-selection';

interface StorySplitViewProps {
  /** The listed stories, in order. */
  stories: readonly Story[];
  children: ReactNode;
}

/** A screen that lists stories. On a tablet, the selected story appears beside the list. */
export function StorySplitView({ stories, children }: StorySplitViewProps): ReactElement {
  const { isTablet, listPaneWidth } = useLayout();
  const [tappedStory, setTappedStory] = useState<Story>();
  const selectedStory = tappedStory
    ? (stories.find((story) => story.id === tappedStory.id) ?? tappedStory)
    : stories[0];
  const selectedStoryId = selectedStory?.id;
  const selection = useMemo(
    () => (isTablet ? { selectedStoryId, showStory: setTappedStory } : null),
    [isTablet, selectedStoryId],
  );
  return (
    <Screen>
      <View style={styles.panes}>
        <View style={{ width: listPaneWidth }}>
          <StorySelectionContext value={selection}>{children}</StorySelectionContext>
        </View>
        {isTablet && <StoryPane story={selectedStory} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
