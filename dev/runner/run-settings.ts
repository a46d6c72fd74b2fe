import { parseConfiguration } from '../../server/src/configuration';
import { DEFAULT_DATABASE_URL } from '../default-database-url';
import { WILDCARD_HOST } from '../http-server';
import { findReachableHost } from './network-addresses';

const DEFAULT_METRO_PORT = 8081;

export interface RunSettings {
  /** The login and the PostgreSQL server on which the development databases are created. */
  databaseUrl: string;
  listenHost: string;
  /** The address of this machine for a phone on the same network. */
  reachableHost: string;
  apiPort: number;
  metroPort: number;
}

/** @throws {StartupError} If a setting of the server is invalid. */
export function parseRunSettings(environment: NodeJS.ProcessEnv): RunSettings {
  const { databaseUrl, host, port } = parseConfiguration({
    ...environment,
    DATABASE_URL: environment.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL,
    HOST: environment.HOST?.trim() || WILDCARD_HOST,
  });
  return {
    databaseUrl,
    listenHost: host,
    reachableHost: environment.REACT_NATIVE_PACKAGER_HOSTNAME?.trim() || findReachableHost(host),
    apiPort: port,
    metroPort: Number(environment.RCT_METRO_PORT?.trim() || DEFAULT_METRO_PORT),
  };
}
