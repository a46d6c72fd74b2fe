import { once } from 'node:events';
import { expect, test, vi } from 'vitest';

import { superviseTasks } from './supervise-tasks';

function createLongRunningTask() {
  return vi.fn(async (signal) => {
    await once(signal, 'abort');
    throw new Error('aborted');
  });
}

test('stops the other tasks when one finishes', async () => {
  const longRunningTask = createLongRunningTask();

  await superviseTasks([longRunningTask, () => Promise.resolve()]);

  expect(longRunningTask.mock.settledResults).toMatchObject([{ type: 'rejected' }]);
});

test('rejects with the error of the task that failed first', async () => {
  const tasks = [createLongRunningTask(), () => Promise.reject(new Error('server crashed'))];

  await expect(superviseTasks(tasks)).rejects.toThrow('server crashed');
});

test('stops every task without an error on a termination signal', async () => {
  const supervision = superviseTasks([createLongRunningTask(), createLongRunningTask()]);

  process.emit('SIGHUP');

  await expect(supervision).resolves.toBeUndefined();
});
