import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StackHeader } from '../../navigation/stack-header';
import { AppText } from '../../ui/app-text';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { NotificationSettings } from '../notifications/notification-settings';
import { AboutSection } from './about-section';
import { StorageSection } from './storage-section';
import { ThemeSection } from './theme-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollContent>
        <NotificationSettings />
        <ThemeSection />
        <StorageSection />
        <AboutSection />
        <AppText variant="footnote" color="textSecondary" style={styles.version}>
          Dollar Docket {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
