import { ExecaError } from 'execa';

import { StartupError } from '../server/src/startup-error';
import { formatOrigin, WILDCARD_HOST } from './http-server';
import { ensureDatabase, recreateDatabase } from './runner/development-database';
import { runExpo, selectExpoProject } from './runner/expo-process';
import { assertPortAvailable } from './runner/network-addresses';
import { publishReplay, publishSample } from './runner/news-publisher';
import { parseRunOptions, type RunOptions } from './runner/run-options';
import { parseRunSettings, type RunSettings } from './runner/run-settings';
import { runServer, waitForIngestion } from './runner/server-process';
import { superviseTasks } from './runner/supervise-tasks';
import { startStubAggregator } from './stub-aggregator/stub-aggregator';

const SAMPLE_DATABASE_NAME = 'dollar_docket_sample';
const LIVE_DATABASE_NAME = 'dollar_docket_live';

async function runApp(
  options: RunOptions,
  settings: RunSettings,
  signal: AbortSignal,
): Promise<void> {
  // The first live run downloads a day of news, so the app starts without waiting for it.
  if (options.newsSource.type !== 'live') await waitForIngestion(settings, signal);
  const project = selectExpoProject(settings, options.isNative);
  console.log(
    `\nDollar Docket is running. Ctrl+C stops it.\n\n  ${project.instructions.join('\n  ')}\n`,
  );
  await runExpo(project, settings, signal);
}

function runProcesses(
  options: RunOptions,
  settings: RunSettings,
  serverEnvironment: Record<string, string>,
): Promise<void> {
  return superviseTasks([
    (signal) => runServer(settings, serverEnvironment, signal),
    (signal) => runApp(options, settings, signal),
  ]);
}

async function runWithStubAggregator(options: RunOptions, settings: RunSettings): Promise<void> {
  const { newsSource } = options;
  const aggregator = await startStubAggregator({ host: settings.listenHost });
  try {
    if (newsSource.type === 'replay') await publishReplay(aggregator, newsSource.filePath);
    else publishSample(aggregator, formatOrigin(settings.reachableHost, aggregator.port));
    await runProcesses(options, settings, {
      DATABASE_URL: await recreateDatabase(settings.databaseUrl, SAMPLE_DATABASE_NAME),
      AGGREGATOR_URL: aggregator.url,
      INGEST_BACKFILL_HOURS: '1',
      INGEST_INTERVAL_SECONDS: process.env.INGEST_INTERVAL_SECONDS ?? '60',
    });
  } finally {
    await aggregator.close();
  }
}

async function runWithLiveAggregator(options: RunOptions, settings: RunSettings): Promise<void> {
  await runProcesses(options, settings, {
    DATABASE_URL: await ensureDatabase(settings.databaseUrl, LIVE_DATABASE_NAME),
  });
}

try {
  // npm runs scripts in the repository root and passes the caller's directory as INIT_CWD.
  const options = parseRunOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const settings = parseRunSettings(process.env);
  // These checks come first, so that a second run does not drop the database of a running one.
  await assertPortAvailable(settings.listenHost, settings.apiPort, 'PORT');
  await assertPortAvailable(WILDCARD_HOST, settings.metroPort, 'RCT_METRO_PORT');
  if (options.newsSource.type === 'live') await runWithLiveAggregator(options, settings);
  else await runWithStubAggregator(options, settings);
} catch (error) {
  if (error instanceof StartupError) console.error(error.message);
  else if (error instanceof ExecaError) console.error(error.shortMessage);
  else throw error;
  process.exitCode = 1;
}
