import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { waitUntil } from '../../test/support/wait-until';
import { PeriodicTask } from './periodic-task';

function startTask(implementation) {
  const runTask = vi.fn(implementation);
  const onError = vi.fn();
  const task = new PeriodicTask({ intervalMs: 1, runTask, onError });
  task.start();
  return { task, runTask, onError };
}

test('reports a failure and runs again', async () => {
  const error = new Error('task failed');
  const { task, runTask, onError } = startTask(() => Promise.reject(error));

  await waitUntil(() => runTask.mock.calls.length >= 2);
  await task.stop();

  expect(onError).toHaveBeenCalledWith(error);
});

test('starts no run while another is in progress', async () => {
  const { task, runTask } = startTask((signal) => once(signal, 'abort'));

  await setTimeout(20);
  await task.stop();

  expect(runTask).toHaveBeenCalledOnce();
});

test('stop waits for the aborted run and does not report its rejection', async () => {
  const { task, runTask, onError } = startTask(async (signal) => {
    await once(signal, 'abort');
    await setTimeout(5);
    signal.throwIfAborted();
  });

  await task.stop();

  expect(runTask.mock.settledResults).toMatchObject([{ type: 'rejected' }]);
  expect(onError).not.toHaveBeenCalled();
});
