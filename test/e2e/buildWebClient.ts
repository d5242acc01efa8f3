import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Global setup: builds the production browser client and exports its path as `WEB_ROOT`. */
export default async function buildWebClient() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'drawerful-web-'));
  const viteArguments = ['--outDir', outputDirectory, '--logLevel', 'error'];
  execFileSync('npm', ['run', 'build', '--silent', '--workspace', 'app', '--', ...viteArguments], {
    stdio: 'inherit',
  });
  process.env.WEB_ROOT = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
