import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

interface DatabaseProxy {
  /** Reaches the same database through the proxy. */
  databaseUrl: string;
  /** Closes all connections, and closes new ones at once until `acceptConnections`. */
  dropConnections: () => void;
  acceptConnections: () => void;
  /** Stops forwarding on the current connections and leaves them open. New ones work. */
  stallConnections: () => void;
  close: () => Promise<void>;
}

/** Starts a TCP proxy to the PostgreSQL server of `databaseUrl`, on an ephemeral loopback port. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAccepting = true;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function dropConnections(): void {
    isAccepting = false;
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((clientSocket) => {
    if (!isAccepting) return void clientSocket.destroy();
    const databaseSocket = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    dropConnections,
    acceptConnections: () => {
      isAccepting = true;
    },
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    close: async () => {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
