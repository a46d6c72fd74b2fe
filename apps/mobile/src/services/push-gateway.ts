import type { PushMessage } from '@dollar-docket/domain/devices/device-api';

import { createTaskQueue } from '../storage/task-queue';
import type { DeviceClient } from './device-client';
import type {
  LocalNotification,
  NotificationCenter,
  NotificationTarget,
} from './notification-center';

export type MessageHandler = (message: PushMessage) => Promise<void>;

export interface PushGateway extends Omit<NotificationCenter, 'presentNotification'> {
  /** Resolves to null unless the permission is granted. */
  getToken: () => Promise<string | null>;
  /** Sets the handler that must complete before a message is presented. */
  onReceive: (handler: MessageHandler) => void;
  /** Handles, presents and acknowledges each pending message. Collections never overlap. */
  collectMessages: () => Promise<void>;
}

/** The state of a gateway that outlasts the process. */
export interface PushGatewayStorage {
  /** Creates the token on the first call. */
  loadToken: () => Promise<string>;
  isPresented: (messageId: string) => Promise<boolean>;
  markPresented: (messageId: string) => Promise<void>;
}

interface PushGatewayDependencies {
  deviceClient: DeviceClient;
  notificationCenter: NotificationCenter;
  storage: PushGatewayStorage;
}

function getNotificationTarget({ stories, watchId }: PushMessage): NotificationTarget {
  const [story] = stories;
  if (story && stories.length === 1) return { screen: 'story', id: story.id };
  return watchId === null ? { screen: 'feed' } : { screen: 'watch', id: watchId };
}

export function createLocalNotification(message: PushMessage): LocalNotification {
  const { id, messageType, title, body } = message;
  return { id, messageType, title, body, target: getNotificationTarget(message) };
}

/** Creates a gateway that collects messages from the server's outbox. It imports no native code. */
export function createPushGateway({
  deviceClient,
  notificationCenter: { presentNotification, ...notificationCenter },
  storage,
}: PushGatewayDependencies): PushGateway {
  const enqueueCollection = createTaskQueue();
  let handleMessage: MessageHandler | undefined;

  async function getToken(): Promise<string | null> {
    return (await notificationCenter.getPermission()) === 'granted' ? storage.loadToken() : null;
  }

  async function collectMessages(): Promise<void> {
    const pushToken = await getToken();
    if (pushToken === null) return;

    for (const message of await deviceClient.listMessages(pushToken)) {
      // The server returns a presented message again if its acknowledgement was lost.
      if (!(await storage.isPresented(message.id))) {
        await handleMessage?.(message);
        await presentNotification(createLocalNotification(message));
        await storage.markPresented(message.id);
      }
      await deviceClient.acknowledgeMessage(pushToken, message.id);
    }
  }

  return {
    ...notificationCenter,
    getToken,
    onReceive: (handler) => {
      handleMessage = handler;
    },
    collectMessages: () => enqueueCollection(collectMessages),
  };
}
