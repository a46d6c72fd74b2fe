import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { StartupError } from '../../server/src/startup-error';

const USAGE = 'Usage: npm run dev -- [--replay FILE | --live] [--native]';

type NewsSource = { type: 'sample' } | { type: 'replay'; filePath: string } | { type: 'live' };

export interface RunOptions {
  newsSource: NewsSource;
  /** Serves the production entry to a development build, instead of the development entry. */
  isNative: boolean;
}

function selectNewsSource(
  replayPath: string | undefined,
  isLive: boolean,
  workingDirectory: string,
): NewsSource {
  if (replayPath === undefined) return { type: isLive ? 'live' : 'sample' };
  if (isLive) throw new Error('--replay and --live are mutually exclusive');
  return { type: 'replay', filePath: resolve(workingDirectory, replayPath) };
}

/**
 * Parses the command line, resolving a relative FILE against `workingDirectory`.
 * @throws {StartupError} With the usage line, if `commandArguments` is invalid.
 */
export function parseRunOptions(commandArguments: string[], workingDirectory: string): RunOptions {
  try {
    const { values } = parseArgs({
      args: commandArguments,
      options: {
        replay: { type: 'string' },
        live: { type: 'boolean', default: false },
        native: { type: 'boolean', default: false },
      },
    });
    return {
      newsSource: selectNewsSource(values.replay, values.live, workingDirectory),
      isNative: values.native,
    };
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n${USAGE}`);
  }
}
