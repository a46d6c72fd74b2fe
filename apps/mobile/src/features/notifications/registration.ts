import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { AppServices } from '../../services/app-services';
import { hasErrorStatus, type DeviceClient } from '../../services/device-client';
import { createPersistedValue } from '../../storage/persisted-value';
import { watches } from '../watches/watch-store';
import { digestSettings } from './digest-settings';
import {
  getDesiredSubscription,
  getSubscriptionKey,
  getWatchKey,
  subscriptionSchema,
  type Subscription,
} from './subscription';

const registrationSchema = z.object({
  deviceId: z.string(),
  pushToken: z.string(),
  /** The subscription of the last request that the server accepted. */
  confirmedSubscription: subscriptionSchema.nullable(),
  /** Stored before each request, because the server may apply one whose response is lost. */
  hasUnconfirmedRequest: z.boolean(),
});

type Registration = z.infer<typeof registrationSchema>;

/** Null only while the server is known to hold no registration of this device. */
export const storedRegistration = createPersistedValue<Registration | null>(
  'registration',
  registrationSchema,
  null,
);

function createRegistration(pushToken: string): Registration {
  return {
    deviceId: randomUUID(),
    pushToken,
    confirmedSubscription: null,
    hasUnconfirmedRequest: false,
  };
}

function isConfirmed(
  { confirmedSubscription, hasUnconfirmedRequest }: Registration,
  subscription: Subscription,
): boolean {
  if (hasUnconfirmedRequest || confirmedSubscription === null) return false;
  return getSubscriptionKey(confirmedSubscription) === getSubscriptionKey(subscription);
}

async function putRegistration(
  deviceClient: DeviceClient,
  registration: Registration,
  subscription: Subscription,
): Promise<void> {
  const { deviceId, pushToken } = registration;
  await storedRegistration.update(() => ({ ...registration, hasUnconfirmedRequest: true }));
  await deviceClient.putRegistration({ deviceId, pushToken, ...subscription });
  await storedRegistration.update(() => ({
    deviceId,
    pushToken,
    confirmedSubscription: subscription,
    hasUnconfirmedRequest: false,
  }));
}

async function registerDevice(
  deviceClient: DeviceClient,
  pushToken: string,
  subscription: Subscription,
): Promise<void> {
  const registration = storedRegistration.getValue() ?? createRegistration(pushToken);
  if (isConfirmed(registration, subscription)) return;
  try {
    await putRegistration(deviceClient, registration, subscription);
  } catch (error) {
    if (!hasErrorStatus(error, 403)) throw error;
    // `deviceId` belongs to another token.
    await putRegistration(deviceClient, createRegistration(pushToken), subscription);
  }
}

async function unregisterDevice(
  deviceClient: DeviceClient,
  registration: Registration,
): Promise<void> {
  await storedRegistration.update(() => ({ ...registration, hasUnconfirmedRequest: true }));
  await deviceClient.deleteRegistration(registration.pushToken).catch((error: unknown) => {
    if (!hasErrorStatus(error, 401)) throw error;
  });
  await storedRegistration.clear();
}

function updateServerSubscribed(): Promise<void> {
  const confirmedKeys = new Set(
    storedRegistration.getValue()?.confirmedSubscription?.watches.map(getWatchKey),
  );
  return watches.update((records) =>
    [...records.values()]
      .filter((watch) => watch.serverSubscribed !== confirmedKeys.has(getWatchKey(watch)))
      .map((watch) => [watch.id, { ...watch, serverSubscribed: !watch.serverSubscribed }]),
  );
}

/**
 * Sends the requests, if any, that make the server's registration equal the user's choices. Calls
 * must not overlap. After a rejection, the next call repeats the outstanding request.
 */
export async function reconcileRegistration({
  deviceClient,
  pushGateway,
}: AppServices): Promise<void> {
  const stores = [digestSettings, watches, storedRegistration];
  const hydrationResults = await Promise.all(stores.map((store) => store.hydrate()));
  // The defaults of an unreadable store would delete the registration or some of its watches.
  if (hydrationResults.includes(false)) throw new Error('notification stores are unreadable');

  const subscription = getDesiredSubscription();
  const pushToken = subscription && (await pushGateway.getToken());
  const registration = storedRegistration.getValue();
  try {
    if (registration && registration.pushToken !== pushToken)
      await unregisterDevice(deviceClient, registration);
    if (subscription && pushToken) await registerDevice(deviceClient, pushToken, subscription);
  } finally {
    await updateServerSubscribed();
  }
}
