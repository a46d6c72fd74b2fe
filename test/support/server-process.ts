import { execa } from 'execa';
import { createInterface } from 'node:readline';

import type { Health } from '../../server/src/feed/health-route';
import { waitUntil } from './wait-until';

const REPOSITORY_ROOT = new URL('../..', import.meta.url);
const LISTENING_MESSAGE = /server listening on port (\d+)/;

/** AGGREGATOR_URL is required, because its default is the real aggregator. */
type ServerEnvironment = NodeJS.ProcessEnv & { AGGREGATOR_URL: string };

interface SpawnedServer {
  /** The lines of standard output so far. */
  logLines: string[];
  completion: Promise<{ exitCode?: number; stderr: string }>;
  /** Sends `signal`, by default SIGTERM, and returns `completion`. */
  stop: (signal?: NodeJS.Signals) => SpawnedServer['completion'];
}

export interface ServerProcess extends SpawnedServer {
  url: string;
}

/** Runs `entryPath` as `npm start` does, on an ephemeral port with a one-hour backfill. */
export function spawnServer(
  environment: ServerEnvironment,
  entryPath = 'server/src/main.ts',
): SpawnedServer {
  const subprocess = execa(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: REPOSITORY_ROOT,
    env: { HOST: '127.0.0.1', PORT: '0', INGEST_BACKFILL_HOURS: '1', ...environment },
    forceKillAfterDelay: false,
    reject: false,
  });
  const logLines: string[] = [];
  createInterface(subprocess.stdout).on('line', (line) => logLines.push(line));
  return {
    logLines,
    completion: subprocess,
    stop: (signal = 'SIGTERM') => {
      subprocess.kill(signal);
      return subprocess;
    },
  };
}

/** Spawns a server and waits until it listens. The caller stops it. */
export async function startServerProcess(
  environment: ServerEnvironment,
  entryPath?: string,
): Promise<ServerProcess> {
  const server = spawnServer(environment, entryPath);
  let exitError: Error | undefined;
  void server.completion.then(({ exitCode, stderr }) => {
    exitError = new Error(`server exited during startup: exitCode=${exitCode}\n${stderr}`);
  });
  const [, port] = await waitUntil(() => {
    if (exitError) throw exitError;
    return LISTENING_MESSAGE.exec(server.logLines.join('\n'));
  });
  return { ...server, url: `http://127.0.0.1:${port}` };
}

export async function fetchHealth(serverUrl: string): Promise<Health> {
  const response = await fetch(`${serverUrl}/health`);
  return (await response.json()) as Health;
}

/** Waits until an ingestion run has read a file and `GET /feed` reflects it. */
export async function waitForIngestion(serverUrl: string, timeoutMs?: number): Promise<void> {
  await waitUntil(async () => (await fetchHealth(serverUrl)).lastIngestedAt, timeoutMs);
}

/** Returns the first log entry whose `msg` field equals `message`. */
export function findLogEntry(logLines: readonly string[], message: string): unknown {
  const line = logLines.find((candidate) => candidate.includes(`"msg":"${message}"`));
  return line === undefined ? undefined : JSON.parse(line);
}
