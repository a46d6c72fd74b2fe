import { execa } from 'execa';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const COMMAND_TIMEOUT_MS = 120_000;

const GENERATED_DIRECTORIES = ['android', 'ios', 'dist', 'node_modules', '.expo'];

export function runExpoCommand(projectDirectory: string, commandArguments: string[]) {
  return execa('expo', commandArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    env: {
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: undefined,
      NODE_ENV: undefined,
    },
  });
}

/** Generates a native project in a temporary copy of the app, and returns its directory. */
export async function prebuildProject(platform: 'ios' | 'android'): Promise<string> {
  const projectDirectory = await mkdtemp(join(tmpdir(), 'dollar-docket-prebuild-'));
  await cp(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (sourcePath) => !GENERATED_DIRECTORIES.includes(relative(APP_DIRECTORY, sourcePath)),
  });
  await symlink(
    join(REPOSITORY_DIRECTORY, 'node_modules'),
    join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpoCommand(projectDirectory, ['prebuild', '--no-install', '--platform', platform]);
  return projectDirectory;
}
