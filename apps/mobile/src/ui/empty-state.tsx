import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { SPACING } from './theme/tokens';
import { Tile } from './tile';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  description: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <Tile backgroundColor="amountBackground">
          <Icon name={icon} size={22} color="amountText" />
        </Tile>
      </View>
      <View style={styles.text}>
        <AppText variant="sectionTitle" role="heading">
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary">
          {description}
        </AppText>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, gap: SPACING.lg },
  icon: { alignItems: 'flex-start' },
  text: { gap: SPACING.sm },
});
