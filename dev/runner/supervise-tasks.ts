const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const PARENT_POLL_INTERVAL_MS = 250;

type Task = (signal: AbortSignal) => Promise<void>;

/**
 * Calls `listener` on a termination signal or when the parent process exits: npm forwards a signal
 * only to the shell that runs its script, which exits without passing it on.
 * Returns a function that removes `listener`.
 */
function addTerminationListener(listener: () => void): () => void {
  const parentProcessId = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid !== parentProcessId) listener();
  }, PARENT_POLL_INTERVAL_MS);
  for (const signalName of TERMINATION_SIGNALS) process.on(signalName, listener);
  return () => {
    clearInterval(timer);
    for (const signalName of TERMINATION_SIGNALS) process.off(signalName, listener);
  };
}

/**
 * Runs `tasks` until one of them settles or this process is told to terminate. Then aborts the
 * others and waits for them. Rejects only if a task failed before it was aborted.
 */
export async function superviseTasks(tasks: readonly Task[]): Promise<void> {
  const controller = new AbortController();
  const removeTerminationListener = addTerminationListener(() => controller.abort());
  const runningTasks = tasks.map((runTask) => runTask(controller.signal));
  try {
    await Promise.race(runningTasks);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  } finally {
    controller.abort();
    await Promise.allSettled(runningTasks);
    removeTerminationListener();
  }
}
