import type { LocalNotification } from '@dollar-docket/mobile/src/services/notification-center';
import { AppText } from '@dollar-docket/mobile/src/ui/app-text';
import { Card } from '@dollar-docket/mobile/src/ui/card';
import { IconButton } from '@dollar-docket/mobile/src/ui/icon-button';
import { SPACING } from '@dollar-docket/mobile/src/ui/theme/tokens';
import { Touchable } from '@dollar-docket/mobile/src/ui/touchable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissNotification, tapNotification } from './fake-notification-center';

export function FakeNotificationCard({
  notification,
}: {
  notification: LocalNotification;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <Card style={styles.card}>
        <Touchable
          testID="notification"
          onPress={() => tapNotification(notification)}
          style={styles.content}
        >
          <AppText variant="callout" weight="700">
            {notification.title}
          </AppText>
          <AppText variant="callout" testID="notification-body">
            {notification.body}
          </AppText>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss notification"
          onPress={() => dismissNotification(notification)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    gap: 0,
    padding: SPACING.xs,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.35)',
  },
  content: { flex: 1, gap: 2, padding: SPACING.md, paddingRight: 0 },
});
