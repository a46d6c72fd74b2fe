import { z } from 'zod';

import { EXAMPLE_DATABASE_URL } from './database/connect-database';
import { StartupError } from './startup-error';

export interface Configuration {
  databaseUrl: string;
  host: string;
  port: number;
  aggregatorUrl: string;
  ingestIntervalMs: number;
  ingestBackfillHours: number;
  /** The addresses and ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
}

/** A range of all addresses would let any client choose the address that rate limits count. */
const proxyAddressSchema = z
  .union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ])
  .refine((address) => !address.endsWith('/0'));

/** Each description completes the sentence "VARIABLE must be ...". */
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe(`a PostgreSQL URL, for example ${EXAMPLE_DATABASE_URL}`),
  HOST: z
    .union([z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an IP address or a host name'),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(3000)
    .describe('an integer from 0 to 65535'),
  AGGREGATOR_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://data.gdeltproject.org')
    .describe('an HTTP or HTTPS URL'),
  INGEST_INTERVAL_SECONDS: z.coerce
    .number()
    .min(0.1)
    .max(86_400)
    .default(300)
    .describe('a number from 0.1 to 86400'),
  INGEST_BACKFILL_HOURS: z.coerce
    .number()
    .min(1)
    .max(720)
    .default(24)
    .describe('a number from 1 to 720'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddressSchema))
    .default([])
    .describe('a comma-separated list of IP addresses or CIDR ranges, for example 10.0.0.0/8'),
});

/**
 * Reads the settings from `environment`. An empty variable counts as unset.
 * @throws {StartupError} Naming each invalid variable, without its value, which can be a secret.
 */
export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = Object.entries(environmentSchema.shape);
  const { data: settings, error } = environmentSchema.safeParse(
    Object.fromEntries(variables.map(([name]) => [name, environment[name]?.trim() || undefined])),
  );
  if (error) {
    const messages = variables
      .filter(([name]) => error.issues.some((issue) => issue.path[0] === name))
      .map(([name, schema]) => `${name} must be ${schema.description}`);
    throw new StartupError(messages.join('\n'));
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    aggregatorUrl: settings.AGGREGATOR_URL,
    ingestIntervalMs: settings.INGEST_INTERVAL_SECONDS * 1000,
    ingestBackfillHours: settings.INGEST_BACKFILL_HOURS,
    trustedProxies: settings.TRUST_PROXY,
  };
}
