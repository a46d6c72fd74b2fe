import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface ListenOptions {
  /** Defaults to the loopback interface. */
  host?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
}

export interface HttpServer {
  /** The loopback origin, without a trailing slash. */
  url: string;
  port: number;
  /** Stops listening and destroys open connections, including those with a pending response. */
  close: () => Promise<void>;
}

export async function startHttpServer(
  handleRequest: RequestListener,
  { host = LOOPBACK_HOST, port: requestedPort = 0 }: ListenOptions = {},
): Promise<HttpServer> {
  const server = createServer(handleRequest).listen(requestedPort, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    port,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
