import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { createHttpServer } from './create-http-server';

function createFailingServer(error) {
  const logLines = [];
  const server = createHttpServer({
    logStream: { write: (line) => logLines.push(line) },
    trustedProxies: [],
    interceptRequest: (_request, _response, callNextHandler) => callNextHandler(),
  });
  server.get('/failures/:id', () => Promise.reject(error));
  onTestFinished(() => server.close());
  return { server, logLines };
}

function createDatabaseError(code) {
  return Object.assign(new pg.DatabaseError('invalid value "Northwind"', 0, 'error'), { code });
}

test.each([
  ['a programming error', new TypeError('story is undefined'), 500, 'unexpected error'],
  ['a constraint violation', createDatabaseError('23505'), 500, 'unexpected error'],
  ['a PostgreSQL shutdown', createDatabaseError('57P01'), 503, 'database is unavailable'],
  ['exhausted connections', createDatabaseError('53300'), 503, 'database is unavailable'],
])('hides the details of %s', async (_description, error, statusCode, message) => {
  const { server } = createFailingServer(error);

  expect((await server.inject('/failures/1')).json()).toMatchObject({ statusCode, message });
});

test('logs the route of a failed request, and neither its URL nor stored values', async () => {
  const { server, logLines } = createFailingServer(createDatabaseError('22P02'));

  await server.inject('/failures/Northwind');

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([{ route: '/failures/:id' }]);
  expect(logLines.join()).not.toContain('Northwind');
});

test.each([
  ['/unknown', 404, 'Not Found'],
  ['/failures/%zz', 400, 'Bad Request'],
])('answers %s with the shared error body', async (url, statusCode, error) => {
  const { server } = createFailingServer(new Error());

  expect((await server.inject(url)).json()).toEqual({
    statusCode,
    error,
    message: expect.any(String),
  });
});
