import { execa } from 'execa';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Exports the browser preview into a new temporary directory, which the caller removes. */
export async function exportPreview(): Promise<string> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dollar-docket-preview-'));
  await execa(
    'npm',
    ['run', 'export', '--workspace', 'dev/mobile', '--', '--output-dir', outputDirectory],
    {
      cwd: new URL('../..', import.meta.url),
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: undefined,
        EXPO_PUBLIC_API_PORT: undefined,
        NODE_ENV: 'production',
      },
    },
  );
  return outputDirectory;
}
