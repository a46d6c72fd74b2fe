import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run eval -- FILE [--predictions OUTPUT_FILE] [--errors]';

export interface EvaluationOptions {
  inputPath: string;
  predictionsPath: string | undefined;
  listsErrors: boolean;
}

/**
 * Parses the command line, resolving relative paths against `workingDirectory`.
 * @throws With the usage line, if `commandArguments` is invalid.
 */
export function parseOptions(
  commandArguments: string[],
  workingDirectory: string,
): EvaluationOptions {
  try {
    const { values, positionals } = parseArgs({
      args: commandArguments,
      allowPositionals: true,
      options: { predictions: { type: 'string' }, errors: { type: 'boolean', default: false } },
    });
    const [inputPath] = positionals.map((filePath) => resolve(workingDirectory, filePath));
    if (inputPath === undefined || positionals.length > 1) {
      throw new Error(`expected one FILE, received ${positionals.length}`);
    }
    const predictionsPath =
      values.predictions === undefined ? undefined : resolve(workingDirectory, values.predictions);
    if (predictionsPath === inputPath) throw new Error('OUTPUT_FILE would overwrite FILE');
    return { inputPath, predictionsPath, listsErrors: values.errors };
  } catch (error) {
    throw new Error(`${(error as Error).message}\n${USAGE}`, { cause: error });
  }
}
