import { create } from 'zustand';

import type { AppServices } from '../../services/app-services';
import { hasErrorStatus } from '../../services/device-client';
import { createTaskQueue } from '../../storage/task-queue';
import { storeMessageStories } from './notified-stories';
import { reconcileRegistration, storedRegistration } from './registration';

export const useRegistrationStatusStore = create(() => ({ hasFailed: false }));

const enqueueTask = createTaskQueue();

async function attemptRegistration(services: AppServices): Promise<boolean> {
  const hasSucceeded = await reconcileRegistration(services).then(
    () => true,
    () => false,
  );
  useRegistrationStatusStore.setState({ hasFailed: !hasSucceeded });
  return hasSucceeded;
}

/**
 * Brings the registration up to date. Resolves to false on a failure, which the
 * next sync retries.
 */
export function syncRegistration(services: AppServices): Promise<boolean> {
  return enqueueTask(() => attemptRegistration(services));
}

/**
 * Brings the registration up to date, then collects the pending messages. Runs with or without
 * React, and resolves to false on a failure.
 */
export function syncNotifications(services: AppServices): Promise<boolean> {
  return enqueueTask(async () => {
    // An outdated registration can hold messages that the user has turned off.
    if (!(await attemptRegistration(services))) return false;
    if (storedRegistration.getValue() === null) return true;
    try {
      services.pushGateway.onReceive(storeMessageStories);
      await services.pushGateway.collectMessages();
      return true;
    } catch (error) {
      if (!hasErrorStatus(error, 401)) throw error;
      await storedRegistration.clear();
      return attemptRegistration(services);
    }
  }).catch(() => false);
}
