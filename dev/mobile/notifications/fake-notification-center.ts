import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermission,
  NotificationTarget,
} from '@dollar-docket/mobile/src/services/notification-center';
import { createPersistedValue } from '@dollar-docket/mobile/src/storage/persisted-value';
import { z } from 'zod';
import { create } from 'zustand';

interface FakeNotificationState {
  /** Newest first. */
  notifications: LocalNotification[];
  /** Set while the permission prompt is open. */
  answerPrompt: ((permission: NotificationPermission) => void) | null;
}

export const useFakeNotificationStore = create<FakeNotificationState>(() => ({
  notifications: [],
  answerPrompt: null,
}));

const storedPermission = createPersistedValue(
  'fake-notification-permission',
  z.enum(['undetermined', 'granted', 'denied']),
  'undetermined',
);
const tapListeners = new Set<(target: NotificationTarget) => void>();

async function getPermission(): Promise<NotificationPermission> {
  await storedPermission.hydrate();
  return storedPermission.getValue();
}

async function showPermissionPrompt(): Promise<void> {
  const permission = await new Promise<NotificationPermission>((answerPrompt) =>
    useFakeNotificationStore.setState({ answerPrompt }),
  );
  await storedPermission.update(() => permission);
  useFakeNotificationStore.setState({ answerPrompt: null });
}

export function dismissNotification({ id }: LocalNotification): void {
  useFakeNotificationStore.setState(({ notifications }) => ({
    notifications: notifications.filter((notification) => notification.id !== id),
  }));
}

export function tapNotification(notification: LocalNotification): void {
  dismissNotification(notification);
  for (const listener of tapListeners) listener(notification.target);
}

/** `FakeNotificationHost` draws its prompt and its notifications over the app. */
export const fakeNotificationCenter: NotificationCenter = {
  getPermission,
  requestPermission: async () => {
    if ((await getPermission()) === 'undetermined') await showPermissionPrompt();
    return getPermission();
  },
  openSystemSettings: showPermissionPrompt,
  presentNotification: (notification) => {
    useFakeNotificationStore.setState(({ notifications }) => ({
      notifications: [notification, ...notifications],
    }));
    return Promise.resolve();
  },
  addTapListener: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
