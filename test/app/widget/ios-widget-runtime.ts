import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';

/** Builds the JavaScript runtime of the widget extension with the script that Xcode runs. */
function buildRuntimeBundle(): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'widget-runtime-'));
  const bundlePath = join(outputDirectory, 'runtime.js');
  try {
    execFileSync(
      process.execPath,
      [
        'node_modules/expo-widgets/scripts/build-bundle.mjs',
        resolve('apps/mobile'),
        '--bundle-output',
        bundlePath,
      ],
      {
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    );
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns a function that evaluates a serialized layout in isolation, as the extension does. */
export function createLayoutEvaluator() {
  const context = createContext();
  runInContext(buildRuntimeBundle(), context);
  return (layoutSource: string, props: object, environment: object) => {
    context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
