import { expect, test } from 'vitest';
import { buildToolEnvironment } from './postgresTools';

test('a URL becomes decoded libpq variables', () => {
  const url = 'postgresql://ann:p%40ss%20word@127.0.0.1:6543/papers?sslmode=verify-full';
  expect(buildToolEnvironment(url)).toMatchObject({
    PGHOST: '127.0.0.1',
    PGPORT: '6543',
    PGUSER: 'ann',
    PGPASSWORD: 'p@ss word',
    PGDATABASE: 'papers',
    PGSSLMODE: 'verify-full',
  });
});

test('a socket directory becomes PGHOST', () => {
  const { PGHOST } = buildToolEnvironment('postgresql://ann@/papers?host=/run/postgresql');
  expect(PGHOST).toBe('/run/postgresql');
});
