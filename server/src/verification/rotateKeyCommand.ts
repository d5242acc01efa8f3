import { sql } from 'drizzle-orm';
import { CommandError } from '../command';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import { environmentSchema } from '../settings';
import { checkDatabaseConnection } from '../system/startupChecks';
import { prepareExistingDatabase } from './prepareDatabase';
import { rotateEncryptionKey } from './rotateKey';

/** The key is not an argument, because other users of the machine can read a command line. */
function parseNewKey(): Buffer {
  const keySchema = environmentSchema.shape.ENCRYPTION_KEY;
  const { data: newKey } = keySchema.safeParse(process.env.NEW_ENCRYPTION_KEY?.trim());
  if (!newKey) throw new CommandError(`Set NEW_ENCRYPTION_KEY to ${keySchema.description}.`);
  return newKey;
}

/** Must run before any concurrent query on `database`, while its pool has one connection. */
async function assertNoOtherProcess(database: Database): Promise<void> {
  await checkDatabaseConnection(database);
  const { rows } = await database.execute(sql`
    select pid from pg_stat_activity
    where datname = current_database()
      and application_name = current_setting('application_name')
      and pid <> pg_backend_pid()
  `);
  if (rows.length > 0) {
    throw new CommandError(
      'Another Drawerful process is connected to the database. Nothing was changed. ' +
        'Stop every server, worker and command, then run rotate-key again.',
    );
  }
}

export async function runRotateKeyCommand(
  dependencies: Dependencies,
  args: string[],
): Promise<void> {
  const { database, settings } = dependencies;
  if (args.length > 0) {
    throw new CommandError('rotate-key takes no arguments. It reads NEW_ENCRYPTION_KEY.');
  }
  const newKey = parseNewKey();
  if (newKey.equals(settings.encryptionKey)) {
    throw new CommandError('NEW_ENCRYPTION_KEY must differ from ENCRYPTION_KEY.');
  }

  await assertNoOtherProcess(database);
  await prepareExistingDatabase(dependencies);
  await rotateEncryptionKey(database, settings.encryptionKey, newKey);

  console.log(
    [
      'The database now uses NEW_ENCRYPTION_KEY.',
      '1. Set ENCRYPTION_KEY to the new key and start every server and worker.',
      '2. Run `npm run backup`.',
      '3. Keep the old key: earlier backups restore only with it.',
    ].join('\n'),
  );
}
