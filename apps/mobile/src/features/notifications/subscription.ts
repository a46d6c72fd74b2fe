import { deviceRegistrationSchema } from '@dollar-docket/domain/devices/device-api';
import type { Watch } from '@dollar-docket/domain/watches/watch';
import type { z } from 'zod';

import { watches } from '../watches/watch-store';
import { digestSettings } from './digest-settings';

export const subscriptionSchema = deviceRegistrationSchema.omit({
  deviceId: true,
  pushToken: true,
});

/** The notifications that a device asks the server for. */
export type Subscription = z.infer<typeof subscriptionSchema>;

/** These are the only watches whose terms leave the device. */
export function listNotifyingWatches(records: ReadonlyMap<string, Watch>): Subscription['watches'] {
  return [...records.values()]
    .filter((watch) => watch.notify)
    .map(({ id, term, matchField }) => ({ id, term, matchField }));
}

/** Returns the user's current choices, or null if everything is off. */
export function getDesiredSubscription(): Subscription | null {
  const { notifyMode: mode, notifyCategories } = digestSettings.getValue();
  const notifyingWatches = listNotifyingWatches(watches.getRecords());
  if (mode === 'off' && notifyingWatches.length === 0) return null;
  return {
    mode,
    categories: mode === 'categories' ? notifyCategories : [],
    watches: notifyingWatches,
  };
}

export function getWatchKey({ id, term, matchField }: Subscription['watches'][number]): string {
  return `${id} ${matchField} ${term}`;
}

/** Equal subscriptions have equal keys, whatever the order of their watches. */
export function getSubscriptionKey(subscription: Subscription): string {
  const watchKeys = subscription.watches.map(getWatchKey).sort();
  return JSON.stringify([subscription.mode, subscription.categories, watchKeys]);
}
