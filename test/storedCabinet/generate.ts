// Stores a cabinet written by the current code: npx tsx test/storedCabinet/generate.ts
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, writeFile } from 'node:fs/promises';
import { files } from '@drawerful/server/src/pages/tables';
import { tasks } from '@drawerful/server/src/tasks';
import packageManifest from '../../package.json' with { type: 'json' };
import type { AccountClient } from '../helpers/apiClient';
import { requireSuccess } from '../helpers/cabinet';
import { downloadPageTexts } from '../helpers/pageTools';
import { startTestServer, type TestServer } from '../helpers/server';
import { fillCabinet } from './fillCabinet';
import { getFixturePaths, type CabinetManifest, type StoredAccount } from './fixture';

async function recordAccount(client: AccountClient, paths: string[]): Promise<StoredAccount> {
  const responsesByPath: StoredAccount['responsesByPath'] = {};
  for (const path of paths) responsesByPath[path] = await requireSuccess(client.get(path));
  return { email: client.email, password: client.password, token: client.token, responsesByPath };
}

async function buildManifest(server: TestServer): Promise<CabinetManifest> {
  const { database, settings } = server.dependencies;
  const { owner, member, invite, documentIds, memberPaths, ownerPaths } = await fillCabinet(server);
  // Downloads write audit events, so they precede the recording of the responses.
  const pageTextsByDocumentId: CabinetManifest['pageTextsByDocumentId'] = {};
  for (const id of documentIds) pageTextsByDocumentId[id] = await downloadPageTexts(owner, id);
  return {
    createdAt: server.clock.now().toISOString(),
    encryptionKey: settings.encryptionKey.toString('base64'),
    originalCount: await database.$count(files),
    pendingInvite: { email: invite.email, code: invite.code },
    pageTextsByDocumentId,
    owner: await recordAccount(owner, ownerPaths),
    member: await recordAccount(member, memberPaths),
  };
}

function dumpDatabase(databaseUrl: string): string {
  const dump = execFileSync('pg_dump', ['--no-owner', '--no-privileges', databaseUrl]).toString();
  // Older releases of psql reject these two meta-commands.
  return dump.replace(/^\\(un)?restrict .*\n/gm, '');
}

const { directory, dumpPath, dataDirectory, manifestPath } = getFixturePaths(
  packageManifest.version,
);
if (existsSync(directory)) throw new Error(`A fixture already exists in directory=${directory}`);

const server = await startTestServer({
  readsPages: true,
  prerendersPreviews: true,
  tasks: tasks.filter((task) => !task.cron),
});
try {
  const { settings } = server.dependencies;
  const manifest = await buildManifest(server);
  await cp(settings.dataDirectory, dataDirectory, { recursive: true });
  await writeFile(dumpPath, dumpDatabase(settings.databaseUrl));
  await writeFile(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);
} finally {
  await server.close();
}
