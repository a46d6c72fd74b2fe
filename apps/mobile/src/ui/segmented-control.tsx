import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from './app-text';
import { playHaptic } from './haptics';
import { STATE_TIMING } from './theme/motion';
import { createThemedStyles } from './theme/theme';
import { CONTROL_MAX_FONT_SCALE, RADII, SPACING } from './theme/tokens';
import { Touchable } from './touchable';

/** The track is drawn smaller than the 44-point touch targets of its segments. */
const TRACK_INSET = 4;
const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `fill` shares the parent's width. In a row, Yoga would then stretch the control itself. */
  width?: 'content' | 'fill';
}

function Thumb({ layout: { x, width } }: { layout: LayoutRectangle }): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    width: withTiming(width, STATE_TIMING),
    transform: [{ translateX: withTiming(x, STATE_TIMING) }],
  }));
  return <Animated.View style={[styles.thumb, positionStyle]} />;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  width = 'content',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const [layouts, setLayouts] = useState<ReadonlyMap<Value, LayoutRectangle>>(new Map());
  const selectedLayout = layouts.get(value);

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} collapsable={false} style={styles.control}>
      <View style={styles.track} />
      {selectedLayout && <Thumb layout={selectedLayout} />}
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts((previous) => new Map(previous).set(option.value, layout))
          }
          style={[styles.segment, width === 'fill' && styles.growingSegment]}
        >
          <AppText
            variant="footnote"
            weight="600"
            color={option.value === value ? 'textPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flexDirection: 'row', paddingHorizontal: THUMB_INSET },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBackground,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_INSET + THUMB_INSET,
    bottom: TRACK_INSET + THUMB_INSET,
    left: 0,
    borderRadius: RADII.capsule,
    backgroundColor: colors.selectedControlBackground,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  growingSegment: { flexGrow: 1 },
}));
