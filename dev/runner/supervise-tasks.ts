const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

type Task = (signal: AbortSignal) => Promise<void>;

/**
 * Runs `tasks` until one of them settles or this process receives a termination signal. Then aborts
 * the others and waits for them. Rejects only if a task failed before it was aborted.
 */
export async function superviseTasks(tasks: readonly Task[]): Promise<void> {
  const controller = new AbortController();
  const abortTasks = (): void => controller.abort();
  for (const signalName of TERMINATION_SIGNALS) process.on(signalName, abortTasks);

  const runningTasks = tasks.map((runTask) => runTask(controller.signal));
  try {
    await Promise.race(runningTasks);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  } finally {
    abortTasks();
    await Promise.allSettled(runningTasks);
    for (const signalName of TERMINATION_SIGNALS) process.off(signalName, abortTasks);
  }
}
