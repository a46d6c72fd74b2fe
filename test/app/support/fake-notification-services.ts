import type { DeviceRegistration, PushMessage } from '@dollar-docket/domain/devices/device-api';

import { DeviceRequestError } from '../../../apps/mobile/src/services/device-client';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from '../../../apps/mobile/src/services/notification-center';
import { createFakePushGateway } from '../../../dev/mobile/notifications/fake-push-gateway';

/** Holds what the server would: one registration and its unacknowledged messages. */
function createFakeDeviceClient() {
  function authenticateToken(pushToken: string) {
    if (deviceClient.registration?.pushToken !== pushToken) throw new DeviceRequestError(401);
  }

  const deviceClient = {
    registration: null as DeviceRegistration | null,
    messages: [] as PushMessage[],
    putRegistration: jest.fn(async (registration: DeviceRegistration) => {
      deviceClient.registration = registration;
    }),
    deleteRegistration: jest.fn(async (pushToken: string) => {
      authenticateToken(pushToken);
      deviceClient.registration = null;
    }),
    listMessages: jest.fn(async (pushToken: string): Promise<PushMessage[]> => {
      authenticateToken(pushToken);
      return deviceClient.messages;
    }),
    acknowledgeMessage: jest.fn(async (_pushToken: string, messageId: string) => {
      deviceClient.messages = deviceClient.messages.filter((message) => message.id !== messageId);
    }),
  };
  return deviceClient;
}

function createFakeNotificationCenter() {
  let tapListener: ((target: NotificationTarget) => void) | undefined;
  let launchTarget: NotificationTarget | undefined;

  const notificationCenter = {
    permission: 'undetermined' as NotificationPermission,
    promptAnswer: 'granted' as NotificationPermission,
    notifications: [] as LocalNotification[],
    getPermission: async () => notificationCenter.permission,
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => {
      notificationCenter.permission = notificationCenter.promptAnswer;
      return notificationCenter.permission;
    }),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    presentNotification: async (notification: LocalNotification) => {
      notificationCenter.notifications.push(notification);
    },
    addTapListener(listener: (target: NotificationTarget) => void) {
      if (launchTarget) listener(launchTarget);
      launchTarget = undefined;
      tapListener = listener;
      return () => (tapListener = undefined);
    },
    /** While the app is not running, the tap is delivered at its next launch. */
    tapNotification({ target }: LocalNotification) {
      if (tapListener) tapListener(target);
      else launchTarget = target;
    },
  };
  return notificationCenter;
}

export function createFakeNotificationServices() {
  const deviceClient = createFakeDeviceClient();
  const notificationCenter = createFakeNotificationCenter();
  return {
    deviceClient,
    notificationCenter,
    pushGateway: createFakePushGateway(deviceClient, notificationCenter),
  };
}
