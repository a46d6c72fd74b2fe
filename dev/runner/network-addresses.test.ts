import { networkInterfaces } from 'node:os';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startHttpServer } from '../http-server';
import { assertPortAvailable, findReachableHost } from './network-addresses';

vi.mock('node:os');

const LOCAL_INTERFACES = {
  lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
  docker0: [{ family: 'IPv4', internal: false, address: '198.51.100.1' }],
};

test('selects the IPv4 address of a physical interface for a wildcard host', () => {
  networkInterfaces.mockReturnValue({
    ...LOCAL_INTERFACES,
    wlan0: [
      { family: 'IPv6', internal: false, address: '2001:db8::7' },
      { family: 'IPv4', internal: false, address: '192.0.2.7' },
    ],
  });

  expect(findReachableHost('0.0.0.0')).toBe('192.0.2.7');
});

test('selects the loopback address without a network', () => {
  networkInterfaces.mockReturnValue(LOCAL_INTERFACES);

  expect(findReachableHost('0.0.0.0')).toBe('127.0.0.1');
});

test('keeps a specific host', () => {
  expect(findReachableHost('localhost')).toBe('localhost');
});

test('names the port and its variable when the port is in use', async () => {
  const server = await startHttpServer((request) => request.destroy());
  onTestFinished(server.close);

  await expect(assertPortAvailable('127.0.0.1', server.port, 'PORT')).rejects.toThrow(
    new RegExp(`Port ${server.port} is already in use.* set PORT`),
  );
});

test.each([NaN, 0, 65536])('names the variable when the port is %d', async (port) => {
  await expect(assertPortAvailable('127.0.0.1', port, 'RCT_METRO_PORT')).rejects.toThrow(
    'RCT_METRO_PORT must be an integer',
  );
});
