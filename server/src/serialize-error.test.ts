import fastCheck from 'fast-check';
import pg from 'pg';
import { expect, test } from 'vitest';

import { serializeError } from './serialize-error';

test('keeps the type, message, stack frames and cause', () => {
  const error = new TypeError('fetch failed', { cause: new Error('closed at 12:30:45') });

  expect(serializeError(error)).toMatchObject({
    type: 'TypeError',
    message: 'fetch failed',
    stack: expect.stringMatching(/^ {4}at .*serialize-error\.test\.ts/),
    cause: { message: 'closed at 12:30:45' },
  });
});

test('uses the code of an error without a message', () => {
  const error = Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' });

  expect(serializeError(error).message).toBe('ECONNREFUSED');
});

test('replaces any IP address', () => {
  fastCheck.assert(
    fastCheck.property(fastCheck.oneof(fastCheck.ipV4(), fastCheck.ipV6()), (address) => {
      const { message } = serializeError(new Error(`connect ETIMEDOUT ${address}:5432`));

      expect(message).toMatch(/^connect ETIMEDOUT \[address\](:5432)?$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('reduces a PostgreSQL error to identifiers of the schema', () => {
  const error = Object.assign(new pg.DatabaseError('invalid: "\n    at Northwind"', 0, 'error'), {
    code: '23505',
    table: 'watches',
    constraint: 'watches_pkey',
    detail: 'Key (term)=(Northwind) already exists.',
    where: "parameter $1 = 'Northwind'",
  });

  const serializedError = serializeError(error);

  expect(serializedError.message).toBe(
    'PostgreSQL error {"code":"23505","table":"watches","constraint":"watches_pkey"}',
  );
  expect(JSON.stringify(serializedError)).not.toContain('Northwind');
});
