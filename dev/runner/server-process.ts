import { execaNode } from 'execa';
import { setTimeout } from 'node:timers/promises';

import { formatOrigin } from '../http-server';
import type { RunSettings } from './run-settings';

const REPOSITORY_ROOT = new URL('../..', import.meta.url);
const HEALTH_POLL_INTERVAL_MS = 200;
const HIDDEN_LOG_FIELDS = new Set(['level', 'time', 'pid', 'hostname', 'msg']);

/** Converts a JSON log line to "message key=value", and returns any other line unchanged. */
function formatLogLine(line: string): string {
  try {
    const entry = JSON.parse(line) as Record<string, unknown>;
    const fields = Object.entries(entry)
      .filter(([key]) => !HIDDEN_LOG_FIELDS.has(key))
      .map(([key, value]) => `${key}=${JSON.stringify(value)}`);
    return [entry.msg, ...fields].join(' ');
  } catch {
    return line;
  }
}

/** Runs dev/server.ts until `signal` aborts. Rejects if the process fails or is terminated. */
export async function runServer(
  settings: RunSettings,
  environment: Record<string, string>,
  signal: AbortSignal,
): Promise<void> {
  const serverProcess = execaNode('dev/server.ts', {
    cwd: REPOSITORY_ROOT,
    nodeOptions: ['--import', 'tsx'],
    env: { HOST: settings.listenHost, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
    buffer: false,
    ipc: false,
    cancelSignal: signal,
  });
  for await (const line of serverProcess) console.log(`[server] ${formatLogLine(line)}`);
}

async function hasIngestedNews(apiUrl: string, signal: AbortSignal): Promise<boolean> {
  // The request fails until the server listens.
  const response = await fetch(`${apiUrl}/health`, { signal }).catch(() => null);
  const health = (await response?.json()) as { lastIngestedAt: string | null } | undefined;
  return Boolean(health?.lastIngestedAt);
}

/** Resolves when the first ingestion run has finished. Rejects when `signal` aborts. */
export async function waitForIngestion(settings: RunSettings, signal: AbortSignal): Promise<void> {
  const apiUrl = formatOrigin(settings.listenHost, settings.apiPort);
  while (!(await hasIngestedNews(apiUrl, signal))) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS, undefined, { signal });
  }
}
