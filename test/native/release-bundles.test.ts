import { execa } from 'execa';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { APP_DIRECTORY, COMMAND_TIMEOUT_MS, runExpoCommand } from './prebuild-project';

const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist');

/** Returns the path of each bundled module, relative to the repository and with a leading slash. */
function readSourcePaths(platform) {
  const metadataPath = join(OUTPUT_DIRECTORY, 'metadata.json');
  if (!existsSync(metadataPath)) throw new Error('Run `npm run export:native` before this check');
  const { bundle } = JSON.parse(readFileSync(metadataPath, 'utf8')).fileMetadata[platform];
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, `${bundle}.map`), 'utf8')).sources;
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sourcePaths;

  beforeAll(() => {
    sourcePaths = readSourcePaths(platform);
  });

  test('contains the production entry and the native widget publisher', () => {
    expect(sourcePaths).toContain('/apps/mobile/index.tsx');
    expect(sourcePaths).toContain(
      `/apps/mobile/src/features/widget/native-widget-publisher.${platform}.ts`,
    );
  });

  test('contains no development, script or test file', () => {
    const forbiddenPath = /^\/(dev|scripts|server|test)\/|\.test\.tsx?$|\/react-native-web\//;

    expect(sourcePaths.filter((sourcePath) => forbiddenPath.test(sourcePath))).toEqual([]);
  });
});

test(
  'a release export fails without EXPO_PUBLIC_API_URL',
  async () => {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'dollar-docket-export-'));
    onTestFinished(() => rmSync(outputDirectory, { recursive: true, force: true }));

    await expect(
      runExpoCommand(APP_DIRECTORY, ['export', '--output-dir', outputDirectory]),
    ).rejects.toThrow('A release build requires EXPO_PUBLIC_API_URL');
  },
  COMMAND_TIMEOUT_MS,
);

test(
  'the Metro cache version changes with EXPO_PUBLIC_API_URL',
  async () => {
    const { stdout } = await execa('node', ['--print', 'require("./metro.config").cacheVersion'], {
      cwd: APP_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: 'https://staging.example' },
    });

    expect(stdout).toBe('https://staging.example');
  },
  COMMAND_TIMEOUT_MS,
);
