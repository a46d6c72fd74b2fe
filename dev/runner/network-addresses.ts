import { networkInterfaces } from 'node:os';

import { StartupError } from '../../server/src/startup-error';
import { isWildcardHost, LOOPBACK_HOST, startHttpServer } from '../http-server';

/** Containers, virtual machines and VPNs, which a phone on the same network cannot reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

/** Returns the address at which a phone reaches a server that listens on `listenHost`. */
export function findReachableHost(listenHost: string): string {
  if (!isWildcardHost(listenHost)) return listenHost;
  const networkAddress = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return networkAddress?.address ?? LOOPBACK_HOST;
}

/** @throws {StartupError} Naming `variableName`, if `port` is invalid or in use on `host`. */
export async function assertPortAvailable(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new StartupError(`${variableName} must be an integer from 1 to 65535`);
  }
  try {
    const server = await startHttpServer((request) => request.destroy(), { host, port });
    await server.close();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the process that listens on it, or set ${variableName} to a free port.`
        : `Cannot listen on HOST=${host} ${variableName}=${port}: ${message}`,
    );
  }
}
