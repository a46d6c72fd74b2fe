import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SPACING } from './theme/tokens';

interface NoteProps {
  text: string;
  icon?: IconName;
  variant?: 'neutral' | 'error';
}

export function Note({
  text,
  variant = 'neutral',
  icon = variant === 'error' ? 'alert-circle' : 'information-circle-outline',
}: NoteProps): ReactElement {
  const color = variant === 'error' ? 'error' : 'textSecondary';
  return (
    <View style={styles.note}>
      <Icon name={icon} size={17} color={color} />
      <AppText
        variant="footnote"
        color={color}
        role={variant === 'error' ? 'alert' : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  text: { flex: 1 },
});
