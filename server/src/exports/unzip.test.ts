import { execFileSync, spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createOwner, requireSuccess, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { createExportPath } from '@drawerful/test/helpers/exports';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const IS_UNZIP_INSTALLED = spawnSync('unzip', ['-v']).error === undefined;

describe.runIf(IS_UNZIP_INSTALLED)('the unzip command', () => {
  let server: TestServer;
  let zipPath: string;

  beforeAll(async () => {
    server = await startTestServer();
    const owner = await createOwner(server);
    await uploadDocument(owner, { name: 'I-9 José Núñez', folderId: owner.folderIds['I-9'] });
    zipPath = path.join(server.dependencies.settings.dataDirectory, 'export.zip');
    await writeFile(zipPath, await requireSuccess(owner.get(await createExportPath(owner))));
  });
  afterAll(() => server.close());

  function runUnzip(option: string) {
    const env = { ...process.env, LC_ALL: 'C.UTF-8' };
    return execFileSync('unzip', [option, zipPath], { encoding: 'utf8', env });
  }

  test('finds no error in an export', () => {
    expect(runUnzip('-t')).toContain('No errors detected');
  });

  test('decodes a file name with accents', () => {
    expect(runUnzip('-l')).toContain('Main/I-9/I-9 José Núñez.pdf');
  });
});
