import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { ScalingPressable } from './scaling-pressable';
import type { ColorToken } from './theme/colors';
import { useColors } from './theme/theme';
import { MIN_TOUCH_TARGET, RADII } from './theme/tokens';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  backgroundColor?: ColorToken;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor = 'cardBackground',
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <ScalingPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon name={icon} size={22} color={color} />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
});
