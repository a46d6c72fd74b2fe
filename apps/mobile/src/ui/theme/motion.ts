import {
  Easing,
  FadeIn,
  FadeOut,
  ReduceMotion,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';

const STANDARD_EASING = Easing.bezier(0.23, 1, 0.32, 1);
const SHEET_EASING = Easing.bezier(0.32, 0.72, 0, 1);

// Reanimated skips these animations when the system's Reduce Motion setting is on.
export const PRESS_TIMING = { duration: 100, easing: STANDARD_EASING };
export const STATE_TIMING = { duration: 200, easing: STANDARD_EASING };
export const DATA_TIMING = { duration: 260, easing: STANDARD_EASING };
export const SHEET_ENTERING = SlideInDown.duration(300).easing(SHEET_EASING);
export const SHEET_EXITING = SlideOutDown.duration(200);

// A fade moves nothing, so it also runs under Reduce Motion.
export const FADE_ENTERING = FadeIn.duration(200).reduceMotion(ReduceMotion.Never);
export const FADE_EXITING = FadeOut.duration(100).reduceMotion(ReduceMotion.Never);
