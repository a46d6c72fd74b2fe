import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createFakeServices } from '../../../../../test/app/support/fake-services';
import { registerBackgroundTask } from './background-task';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('defines the task synchronously and registers it for every 15 minutes', () => {
  void registerBackgroundTask(createFakeServices());

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test('the task reports a successful sync', async () => {
  await registerBackgroundTask(createFakeServices());

  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});

test('the task reports a failed download', async () => {
  const services = createFakeServices();
  services.feedClient.fetchFeed.mockRejectedValue(new TypeError('Network request failed'));
  await registerBackgroundTask(services);

  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
