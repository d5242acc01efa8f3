import { createTestDatabase } from '@drawerful/test/helpers/database';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../logger';
import { createDatabase } from './client';

test("a URL's options apply together with the session settings", async () => {
  const testDatabase = await createTestDatabase();
  onTestFinished(() => testDatabase.drop());
  const separator = testDatabase.url.includes('?') ? '&' : '?';
  const url = `${testDatabase.url}${separator}options=${encodeURIComponent('-c work_mem=7MB')}`;
  const database = createDatabase(url, createLogger('silent'));
  onTestFinished(() => database.$client.end());

  const { rows } = await database.execute(
    sql`select current_setting('jit') as jit, current_setting('work_mem') as work_mem`,
  );

  expect(rows).toEqual([{ jit: 'off', work_mem: '7MB' }]);
});
