import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from './theme/theme';
import { MIN_TOUCH_TARGET } from './theme/tokens';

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
