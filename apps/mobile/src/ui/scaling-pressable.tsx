import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { PRESS_TIMING, STATE_TIMING } from './theme/motion';
import type { TouchableProps } from './touchable';

const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.2;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The pressable of filled buttons. It shrinks while pressed; under Reduce Motion it only dims. */
export function ScalingPressable({
  style,
  ...pressableProps
}: Omit<TouchableProps, 'feedback'>): ReactElement {
  const pressProgress = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : PRESSED_SCALE_REDUCTION;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - PRESSED_OPACITY_REDUCTION * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, STATE_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
