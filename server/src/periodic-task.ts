import { setTimeout } from 'node:timers/promises';

interface PeriodicTaskOptions {
  intervalMs: number;
  runTask: (signal: AbortSignal) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Runs a task at once, and then `intervalMs` after the end of each run, so runs never overlap. */
export class PeriodicTask {
  readonly #options: PeriodicTaskOptions;
  readonly #abortController = new AbortController();
  #completion: Promise<void> | undefined;

  constructor(options: PeriodicTaskOptions) {
    this.#options = options;
  }

  start(): void {
    this.#completion ??= this.#runUntilAborted(this.#abortController.signal);
  }

  /** Aborts the signal of the current run, and resolves when that run has ended. */
  async stop(): Promise<void> {
    this.#abortController.abort();
    await this.#completion;
  }

  async #runUntilAborted(signal: AbortSignal): Promise<void> {
    const { intervalMs, runTask, onError } = this.#options;
    const reportError = (error: unknown): void => {
      if (!signal.aborted) onError(error);
    };
    while (!signal.aborted) {
      await runTask(signal).catch(reportError);
      await setTimeout(intervalMs, undefined, { signal }).catch(reportError);
    }
  }
}
