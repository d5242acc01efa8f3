import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { startSmtpServer } from '@drawerful/dev/src/smtpServer';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ApiClient } from '../helpers/apiClient';
import { signUpOwner, uploadDocument } from '../helpers/cabinet';
import { createTestDatabase } from '../helpers/database';
import { Mailbox } from '../helpers/mailbox';
import { createTextScan } from '../helpers/reading';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const INSTALL_TIMEOUT_MS = 15 * 60_000;
const POLL_OPTIONS = { timeout: 100_000, interval: 250 };
const SHELL_ENVIRONMENT = {
  ...process.env,
  // Vitest sets "test", with which Vite would build React for development.
  NODE_ENV: undefined,
  npm_config_audit: 'false',
  npm_config_prefer_offline: 'true',
};

const runFile = promisify(execFile);
const mailbox = new Mailbox();

let installDirectory;
let database;
let smtpServer;
let environment;
let serverProcess;
let owner;
let document;

async function copySourceFiles() {
  const { stdout } = await runFile(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard'],
    { cwd: REPOSITORY_DIRECTORY },
  );
  for (const relativePath of stdout.split('\0').filter(Boolean)) {
    const sourcePath = path.join(REPOSITORY_DIRECTORY, relativePath);
    // Git also lists a file whose deletion is not staged.
    if (existsSync(sourcePath)) await cp(sourcePath, path.join(installDirectory, relativePath));
  }
}

/** Returns the first shell block of the "Install" section of docs/operations.md. */
async function readInstallScript() {
  const manual = await readFile(path.join(installDirectory, 'docs/operations.md'), 'utf8');
  return manual.match(/^## Install$.*?^```sh$(.*?)^```$/ms)[1];
}

function runScript(script, env = SHELL_ENVIRONMENT) {
  return runFile('sh', ['-ec', script], { cwd: installDirectory, env });
}

async function startInstalledServer() {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  environment = {
    ...SHELL_ENVIRONMENT,
    DATABASE_URL: database.url,
    ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: url,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Drawerful <papers@example.com>',
    PORT: String(port),
    LOG_LEVEL: 'error',
  };
  serverProcess = spawn('npm', ['start', '--silent'], {
    cwd: installDirectory,
    env: environment,
    stdio: 'inherit',
  });
  await vi.waitFor(() => new ApiClient(url).get('/health'), POLL_OPTIONS);
  return { url };
}

beforeAll(async () => {
  installDirectory = await mkdtemp(path.join(tmpdir(), 'drawerful-install-'));
  await copySourceFiles();
  await runScript(await readInstallScript());

  database = await createTestDatabase();
  smtpServer = await startSmtpServer({ onMessage: (message) => mailbox.messages.push(message) });
  owner = await signUpOwner(await startInstalledServer());
  const scan = await createTextScan('The forklift inspection is scheduled for Tuesday.');
  document = await uploadDocument(owner, { files: [scan] });
}, INSTALL_TIMEOUT_MS);

afterAll(async () => {
  if (serverProcess?.kill('SIGTERM')) await once(serverProcess, 'exit');
  await smtpServer?.close();
  await database?.drop();
  await rm(installDirectory, { recursive: true, force: true });
});

test.each(['react-native', 'expo', 'typescript', 'tsx', 'vite', '@drawerful/dev'])(
  'the installation omits %s',
  (packageName) => {
    expect(existsSync(path.join(installDirectory, 'node_modules', packageName))).toBe(false);
  },
);

test('the script of the browser client is served compressed', async () => {
  const [scriptPath] = String((await owner.get('/app/')).body).match(/\/app\/assets\/[^"]+\.js/);
  const { headers } = await owner.get(scriptPath, { 'accept-encoding': 'br' });
  expect(headers.get('content-encoding')).toBe('br');
});

test('a scan is found by a word on its page', async () => {
  await expect
    .poll(async () => (await owner.get('/search?q=forklift')).body.items, POLL_OPTIONS)
    .toMatchObject([{ id: document.id }]);
});

test('a scan is exported as a PDF', async () => {
  const { body } = await owner.get(`/documents/${document.id}/pdf`);
  expect(body.toString('latin1')).toMatch(/^%PDF-/);
});

test('a sign-in code is mailed', async () => {
  await owner.post('/auth/email-link', { email: owner.email });
  expect(mailbox.getLatestCode(owner.email)).toMatch(/^\d{8}$/);
});

test('the OpenAPI document is served', async () => {
  expect((await owner.get('/openapi.json')).body.info.title).toBe('Drawerful');
});

test.each(['backup', 'verify'])('npm run %s succeeds', async (command) => {
  await expect(runScript(`npm run ${command}`, environment)).resolves.toHaveProperty('stdout');
});
