import { createDatabase } from '@drawerful/server/src/db/client';
import { migrateDatabase } from '@drawerful/server/src/db/migrate';
import { createLogger } from '@drawerful/server/src/logger';
import { createTestDatabase } from './database';

/** Global setup: migrates one database, which `startTestServer` then copies for each server. */
export default async function createTemplateDatabase() {
  const template = await createTestDatabase();
  const logger = createLogger('error');
  const database = createDatabase(template.url, logger);
  await migrateDatabase(database, logger);
  await database.$client.end();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
