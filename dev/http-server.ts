import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';
export const WILDCARD_HOST = '0.0.0.0';

export interface ListenOptions {
  /** Defaults to the loopback interface. */
  host?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
}

export interface HttpServer {
  /** The origin for clients on this machine, without a trailing slash. */
  url: string;
  port: number;
  /** Stops listening and destroys open connections, including those with a pending response. */
  close: () => Promise<void>;
}

export function isWildcardHost(host: string): boolean {
  return host === WILDCARD_HOST || host === '::';
}

/** Returns the HTTP origin of `host` and `port`, with the loopback address for a wildcard. */
export function formatOrigin(host: string, port: number): string {
  const address = isWildcardHost(host) ? LOOPBACK_HOST : host;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

export async function startHttpServer(
  handleRequest: RequestListener,
  { host = LOOPBACK_HOST, port: requestedPort = 0 }: ListenOptions = {},
): Promise<HttpServer> {
  const server = createServer(handleRequest).listen(requestedPort, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: formatOrigin(host, port),
    port,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
