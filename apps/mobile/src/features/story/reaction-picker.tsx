import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { playHaptic } from '../../ui/haptics';
import { ScalingPressable } from '../../ui/scaling-pressable';
import { createThemedStyles } from '../../ui/theme/theme';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../ui/theme/tokens';
import { showSaveFailure } from '../../ui/toast-store';
import {
  REACTION_EMOJIS,
  REACTION_LABELS,
  toggleReaction,
  useReaction,
  type ReactionEmoji,
} from './reaction-store';

interface ReactionPickerProps {
  storyId: string;
  onSelect?: () => void;
}

export function ReactionPicker({ storyId, onSelect }: ReactionPickerProps): ReactElement {
  const styles = useStyles();
  const selectedEmoji = useReaction(storyId);

  function selectEmoji(emoji: ReactionEmoji): void {
    playHaptic('selection');
    toggleReaction(storyId, emoji).catch(showSaveFailure);
    onSelect?.();
  }

  return (
    <View role="radiogroup" aria-label="Your reaction" collapsable={false} style={styles.picker}>
      {REACTION_EMOJIS.map((emoji) => (
        <ScalingPressable
          key={emoji}
          role="radio"
          aria-label={`React: ${REACTION_LABELS[emoji]}`}
          aria-checked={emoji === selectedEmoji}
          onPress={() => selectEmoji(emoji)}
          style={[styles.option, emoji === selectedEmoji && styles.selectedOption]}
        >
          <AppText variant="smallTitle" weight="400">
            {emoji}
          </AppText>
        </ScalingPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    borderWidth: 2,
    borderColor: colors.cardBackground,
    backgroundColor: colors.cardBackground,
  },
  selectedOption: { borderColor: colors.starSelected, backgroundColor: colors.amountBackground },
}));
