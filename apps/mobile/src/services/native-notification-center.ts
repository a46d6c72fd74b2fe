import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { createPersistedValue } from '../storage/persisted-value';
import {
  notificationTargetSchema,
  type LocalNotification,
  type NotificationCenter,
  type NotificationPermission,
} from './notification-center';

/** The keys are the channel ids. */
const ANDROID_CHANNELS: Record<
  LocalNotification['messageType'],
  Notifications.NotificationChannelInput
> = {
  digest: {
    name: 'Digests',
    description: 'Top headlines in the morning, afternoon and evening',
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
  },
  watch: {
    name: 'Watch alerts',
    description: 'New stories that match your watches',
    importance: Notifications.AndroidImportance.HIGH,
  },
};

const hasRequestedPermission = createPersistedValue('permission-requested', z.boolean(), false);

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.DENIED || !canAskAgain) return status;
  // Android 13 and later give this answer both before the first prompt and after one refusal.
  await hasRequestedPermission.hydrate();
  return hasRequestedPermission.getValue() ? 'denied' : 'undetermined';
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 and later show no prompt until a channel exists.
  await createAndroidChannels();
  await hasRequestedPermission.update(() => true);
  const { status } = await Notifications.requestPermissionsAsync();
  return status;
}

async function presentNotification({
  id,
  messageType,
  title,
  body,
  target,
}: LocalNotification): Promise<void> {
  // A permission that was granted in the system settings has created no channel.
  await createAndroidChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: messageType === 'watch', data: { ...target, messageType } },
    trigger: { channelId: messageType },
  });
}

export function createNativeNotificationCenter(): NotificationCenter {
  // Without a handler, the system discards a notification while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: ({ request }) =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: request.content.data?.messageType === 'watch',
        shouldSetBadge: false,
      }),
  });
  let lastTappedId: string | undefined;

  return {
    getPermission,
    requestPermission,
    presentNotification,
    openSystemSettings: () => Linking.openSettings(),
    addTapListener: (listener) => {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const request = response?.notification.request;
        // Android can deliver one response twice.
        if (!request || request.identifier === lastTappedId) return;
        lastTappedId = request.identifier;
        listener(notificationTargetSchema.catch({ screen: 'feed' }).parse(request.content.data));
        Notifications.clearLastNotificationResponse();
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
