import type { NotificationPermission } from '@dollar-docket/mobile/src/services/notification-center';
import { AppText } from '@dollar-docket/mobile/src/ui/app-text';
import { Button } from '@dollar-docket/mobile/src/ui/button';
import { Card } from '@dollar-docket/mobile/src/ui/card';
import { SPACING } from '@dollar-docket/mobile/src/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function FakePermissionPrompt({
  onAnswer,
}: {
  onAnswer: (permission: NotificationPermission) => void;
}): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card role="dialog" aria-modal style={styles.dialog}>
        <AppText variant="heading" role="heading">
          Allow Dollar Docket to send you notifications?
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          In development, this replaces the system’s prompt and settings.
        </AppText>
        <Button label="Allow" onPress={() => onAnswer('granted')} />
        <Button label="Don’t allow" variant="secondary" onPress={() => onAnswer('denied')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: { maxWidth: 300, padding: SPACING.xl },
});
