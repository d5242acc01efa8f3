import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Global setup: builds the production browser client into `WEB_ROOT`, unless that is set. */
export default async function buildWebClient() {
  if (process.env.WEB_ROOT) {
    return;
  }
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'drawerful-web-'));
  const viteArguments = ['--outDir', outputDirectory, '--logLevel', 'error'];
  execFileSync('npm', ['run', 'build', '--silent', '--workspace', 'app', '--', ...viteArguments], {
    stdio: 'inherit',
  });
  process.env.WEB_ROOT = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
