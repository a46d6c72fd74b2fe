import { expect, test } from 'vitest';

import { parseConfiguration } from './configuration';

const DATABASE_URL = 'postgres://reader:secret-password@127.0.0.1/news';

test('applies the defaults to unset and empty variables', () => {
  expect(parseConfiguration({ DATABASE_URL, PORT: '', TRUST_PROXY: ' ' })).toEqual({
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 3000,
    aggregatorUrl: 'https://data.gdeltproject.org',
    ingestIntervalMs: 300_000,
    ingestBackfillHours: 24,
    trustedProxies: [],
  });
});

test('reads every variable, ignoring surrounding whitespace', () => {
  const configuration = parseConfiguration({
    DATABASE_URL: `${DATABASE_URL}\r`,
    HOST: '::',
    PORT: ' 8080 ',
    AGGREGATOR_URL: 'http://127.0.0.1:9000',
    INGEST_INTERVAL_SECONDS: '0.5',
    INGEST_BACKFILL_HOURS: '48',
    TRUST_PROXY: 'loopback, 10.0.0.0/8,2001:db8::1',
  });

  expect(configuration).toEqual({
    databaseUrl: DATABASE_URL,
    host: '::',
    port: 8080,
    aggregatorUrl: 'http://127.0.0.1:9000',
    ingestIntervalMs: 500,
    ingestBackfillHours: 48,
    trustedProxies: ['loopback', '10.0.0.0/8', '2001:db8::1'],
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost:5432'],
  ['HOST', 'http://localhost'],
  ['PORT', 'eighty'],
  ['PORT', '80.5'],
  ['PORT', '65536'],
  ['AGGREGATOR_URL', 'ftp://aggregator.example'],
  ['INGEST_INTERVAL_SECONDS', '0'],
  ['INGEST_INTERVAL_SECONDS', '5m'],
  ['INGEST_BACKFILL_HOURS', '-1'],
  ['INGEST_BACKFILL_HOURS', '721'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('names %s if its value is %j', (name, value) => {
  expect(() => parseConfiguration({ DATABASE_URL, [name]: value })).toThrow(
    new RegExp(`^${name} must be [^\n]+$`),
  );
});

test('lists every invalid variable without its value', () => {
  const environment = { DATABASE_URL: 'mysql://reader:secret-password@host/news', PORT: '-1' };

  expect(() => parseConfiguration(environment)).toThrow(
    expect.objectContaining({
      message:
        'DATABASE_URL must be a PostgreSQL URL, for example postgres://USER:PASSWORD@localhost:5432/DATABASE\n' +
        'PORT must be an integer from 0 to 65535',
    }),
  );
});
