import { execaNode } from 'execa';
import { createRequire } from 'node:module';

import { formatOrigin } from '../http-server';
import type { RunSettings } from './run-settings';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

interface ExpoProject {
  directory: URL;
  targetFlag: '--go' | '--dev-client';
  environment: Record<string, string>;
  /** Tells the developer where to open the app. */
  instructions: string[];
}

/** Returns the production entry for a development build if `isNative`, or else dev/mobile. */
export function selectExpoProject(settings: RunSettings, isNative: boolean): ExpoProject {
  const metroUrl = formatOrigin(settings.reachableHost, settings.metroPort);
  const apiUrl = formatOrigin(settings.reachableHost, settings.apiPort);
  if (isNative) {
    return {
      directory: new URL('../../apps/mobile', import.meta.url),
      targetFlag: '--dev-client',
      environment: { EXPO_PUBLIC_API_URL: apiUrl },
      instructions: [
        `Phone (development build):  ${metroUrl}`,
        `Server:                     ${apiUrl}/feed`,
      ],
    };
  }
  return {
    directory: new URL('../mobile', import.meta.url),
    targetFlag: '--go',
    environment: { EXPO_PUBLIC_API_PORT: String(settings.apiPort) },
    instructions: [
      `Phone (Expo Go):  ${metroUrl.replace('http:', 'exp:')}`,
      `Browser preview:  http://localhost:${settings.metroPort}`,
      `Server:           ${apiUrl}/feed`,
    ],
  };
}

/** Runs `expo start` on this terminal until it exits or `signal` aborts. */
export async function runExpo(
  project: ExpoProject,
  settings: RunSettings,
  signal: AbortSignal,
): Promise<void> {
  await execaNode(
    EXPO_CLI_PATH,
    ['start', project.targetFlag, '--port', String(settings.metroPort)],
    {
      cwd: project.directory,
      nodeOptions: [],
      // The developer's own variables take precedence.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Without a terminal nobody can open the debugger, so Expo need not download it.
        EXPO_UNSTABLE_HEADLESS: String(!process.stdout.isTTY),
        REACT_NATIVE_PACKAGER_HOSTNAME: settings.reachableHost,
        ...project.environment,
        ...process.env,
      },
      stdio: 'inherit',
      ipc: false,
      cancelSignal: signal,
    },
  );
}
