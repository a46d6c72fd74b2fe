import type { PushMessage } from '@dollar-docket/domain/devices/device-api';
import { buildDigest, rankDigestCandidates } from '@dollar-docket/domain/notifications/digest';
import { getFeed } from '@dollar-docket/mobile/src/features/feed/feed-store';
import { storedRegistration } from '@dollar-docket/mobile/src/features/notifications/registration';
import type { DeviceClient } from '@dollar-docket/mobile/src/services/device-client';
import type { NotificationCenter } from '@dollar-docket/mobile/src/services/notification-center';
import {
  createLocalNotification,
  createPushGateway,
  type MessageHandler,
  type PushGateway,
} from '@dollar-docket/mobile/src/services/push-gateway';
import { persistedPushGatewayStorage } from '@dollar-docket/mobile/src/services/push-gateway-storage';
import { randomUUID } from 'expo-crypto';

export const FAKE_PUSH_TOKEN = 'development-push-token';

export interface FakePushGateway extends PushGateway {
  /**
   * Delivers a digest of the cached feed, for the mode that the server has confirmed. Resolves to
   * false if the device is not registered or no story qualifies.
   */
  fireDigest: () => Promise<boolean>;
}

function buildDigestMessage(now: Date): PushMessage | null {
  const subscription = storedRegistration.getValue()?.confirmedSubscription;
  if (!subscription) return null;
  const rankedStories = rankDigestCandidates(getFeed()?.stories ?? [], now);
  const digest = buildDigest(rankedStories, { ...subscription, acknowledgedStoryIds: [] });
  if (!digest) return null;
  return {
    ...digest,
    id: randomUUID(),
    messageType: 'digest',
    title: 'Test digest',
    watchId: null,
    createdAt: now.toISOString(),
  };
}

/** Has a fixed token. It collects the server's messages with the production code. */
export function createFakePushGateway(
  deviceClient: DeviceClient,
  notificationCenter: NotificationCenter,
): FakePushGateway {
  const storage = {
    ...persistedPushGatewayStorage,
    loadToken: () => Promise.resolve(FAKE_PUSH_TOKEN),
  };
  const gateway = createPushGateway({ deviceClient, notificationCenter, storage });
  let handleMessage: MessageHandler | undefined;

  return {
    ...gateway,
    onReceive: (handler) => {
      handleMessage = handler;
      gateway.onReceive(handler);
    },
    fireDigest: async () => {
      const message = buildDigestMessage(new Date());
      if (!message) return false;
      await handleMessage?.(message);
      await notificationCenter.presentNotification(createLocalNotification(message));
      return true;
    },
  };
}
