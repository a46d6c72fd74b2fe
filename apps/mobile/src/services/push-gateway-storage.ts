import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createPersistedValue } from '../storage/persisted-value';
import type { PushGatewayStorage } from './push-gateway';

/** A collection stops at its first failed acknowledgement, so only the latest ids can recur. */
const MAX_PRESENTED_ID_COUNT = 20;

const storedToken = createPersistedValue('push-token', z.string(), '');
const presentedIds = createPersistedValue('presented-message-ids', z.array(z.string()), []);

export const persistedPushGatewayStorage: PushGatewayStorage = {
  loadToken: async () => {
    if (storedToken.getValue() === '') await storedToken.update((token) => token || randomUUID());
    return storedToken.getValue();
  },
  isPresented: async (messageId) => {
    await presentedIds.hydrate();
    return presentedIds.getValue().includes(messageId);
  },
  markPresented: (messageId) =>
    presentedIds.update((ids) => [messageId, ...ids].slice(0, MAX_PRESENTED_ID_COUNT)),
};
