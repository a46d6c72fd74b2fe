import { writeFile } from 'node:fs/promises';

import { readRecordFile } from '../../dev/read-record-file';
import { formatCounts, formatErrors, formatMetrics, formatPredictions } from './format-report';
import { parseOptions, type EvaluationOptions } from './parse-options';
import { runPipeline } from './run-pipeline';
import { selectScoredRows } from './scored-row';

async function evaluateFile({
  inputPath,
  predictionsPath,
  listsErrors,
}: EvaluationOptions): Promise<void> {
  const records = await readRecordFile(inputPath);
  if (records.length === 0) throw new Error(`${inputPath} has no rows`);

  const results = runPipeline(records);
  const scoredRows = selectScoredRows(results);
  if (predictionsPath !== undefined) await writeFile(predictionsPath, formatPredictions(results));

  console.log(formatCounts(results, scoredRows));
  if (scoredRows.length === 0) return;
  console.log(`\n${formatMetrics(scoredRows)}`);
  if (listsErrors) console.log(`\n${formatErrors(scoredRows)}`);
}

try {
  await evaluateFile(parseOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
