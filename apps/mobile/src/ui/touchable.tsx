import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from './theme/theme';
import { MIN_TOUCH_TARGET } from './theme/tokens';

/** Keeps a row from showing its pressed state when a scroll starts on it. */
const ROW_PRESS_DELAY_MS = 80;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `tint` suits rows; `dim` suits text and icons. */
  feedback?: 'tint' | 'dim';
  style?: StyleProp<ViewStyle>;
}

/** A touch target of at least 44 points that shows its pressed state without an animation. */
export function Touchable({
  feedback = 'dim',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      unstable_pressDelay={feedback === 'tint' ? ROW_PRESS_DELAY_MS : 0}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  tint: { backgroundColor: colors.pressedOverlay },
  dim: { opacity: 0.4 },
}));
