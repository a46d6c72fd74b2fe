import { isMainStory } from '@dollar-docket/domain/stories/importance';
import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/app-text';
import { CONTROL_MAX_FONT_SCALE } from '../../ui/theme/tokens';
import { Tile } from '../../ui/tile';
import { Touchable } from '../../ui/touchable';

interface ScoreButtonProps {
  story: Story;
  onPress: () => void;
}

export function ScoreButton({ story, onPress }: ScoreButtonProps): ReactElement {
  const isMain = isMainStory(story);
  return (
    <Touchable
      aria-label={`Importance ${story.importance}, show details`}
      onPress={onPress}
      style={styles.button}
    >
      <Tile backgroundColor={isMain ? 'brandBackground' : 'controlBackground'}>
        <AppText
          variant="callout"
          weight={isMain ? '700' : '500'}
          color={isMain ? 'textOnBrand' : 'textSecondary'}
          isNumeric
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {story.importance}
        </AppText>
      </Tile>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', alignItems: 'flex-start' } });
