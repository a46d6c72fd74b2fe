import { ColorSchemeContext } from '@dollar-docket/mobile/src/ui/theme/theme';
import { showToast } from '@dollar-docket/mobile/src/ui/toast-store';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { FakeNotificationCard } from './fake-notification-card';
import { useFakeNotificationStore } from './fake-notification-center';
import { FakePermissionPrompt } from './fake-permission-prompt';
import type { FakePushGateway } from './fake-push-gateway';

const DIGEST_GESTURE_TOUCH_COUNT = 3;

/** On iOS, a modal screen covers every ordinary view. */
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

interface FakeNotificationHostProps {
  pushGateway: FakePushGateway;
  children: ReactNode;
}

async function fireDigest(pushGateway: FakePushGateway): Promise<void> {
  if (!(await pushGateway.fireDigest()))
    showToast('No digest: digests are off, or no story qualifies');
}

/**
 * Draws the fake notification center over `children`. A three-finger tap, or `fireDigest()` in the
 * JavaScript console, delivers a digest.
 */
export function FakeNotificationHost({
  pushGateway,
  children,
}: FakeNotificationHostProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const notification = useFakeNotificationStore((state) => state.notifications[0]);
  const answerPrompt = useFakeNotificationStore((state) => state.answerPrompt);

  useEffect(() => {
    Object.assign(globalThis, { fireDigest: () => fireDigest(pushGateway) });
  }, [pushGateway]);

  return (
    <View
      style={styles.host}
      onTouchStart={({ nativeEvent }) => {
        if (nativeEvent.touches.length === DIGEST_GESTURE_TOUCH_COUNT) void fireDigest(pushGateway);
      }}
    >
      {children}
      {(notification ?? answerPrompt) && (
        <ColorSchemeContext value={colorScheme}>
          <Overlay>
            <SafeAreaProvider style={styles.overlay}>
              {notification && <FakeNotificationCard notification={notification} />}
              {answerPrompt && <FakePermissionPrompt onAnswer={answerPrompt} />}
            </SafeAreaProvider>
          </Overlay>
        </ColorSchemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
