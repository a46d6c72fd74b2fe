import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatNewStoryCount } from '../../format/format-number';
import { useAnnouncement } from '../../hooks/use-announcement';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { ScalingPressable } from '../../ui/scaling-pressable';
import { FADE_ENTERING, FADE_EXITING } from '../../ui/theme/motion';
import { createThemedStyles } from '../../ui/theme/theme';
import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADII, SPACING } from '../../ui/theme/tokens';

interface NewStoriesButtonProps {
  storyCount: number;
  onPress: () => void;
}

export function NewStoriesButton({ storyCount, onPress }: NewStoriesButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const label = formatNewStoryCount(storyCount);
  useAnnouncement(label);
  return (
    <Animated.View
      entering={FADE_ENTERING}
      exiting={FADE_EXITING}
      style={[styles.overlay, { top: insets.top + SPACING.sm }]}
    >
      <ScalingPressable onPress={onPress} style={styles.button}>
        <Icon name="arrow-up" size={17} color="screenBackground" />
        <AppText variant="callout" weight="600" color="screenBackground">
          {label}
        </AppText>
      </ScalingPressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', alignSelf: 'center' },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.capsule,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
}));
