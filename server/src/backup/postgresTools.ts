import { spawn } from 'node:child_process';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { BackupError } from './backupError';

const TLS_PARAMETERS = ['sslmode', 'sslrootcert', 'sslcert', 'sslkey'];
const INHERITED_VARIABLE_PATTERN = /^(PATH|HOME|LD_LIBRARY_PATH|PG.*)$/;

interface ToolProcess {
  stdin: Writable;
  stdout: Readable;
  /** Resolves when the process has ended: with null on success, otherwise with the failure. */
  exitError: Promise<BackupError | null>;
  kill(): void;
}

/** Returns libpq's variables for `databaseUrl`. Unlike arguments, other users cannot read them. */
export function buildToolEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const query = new URLSearchParams(databaseUrl.split('?')[1]);
  const inheritedVariables = Object.entries(process.env).filter(([name]) =>
    INHERITED_VARIABLE_PATTERN.test(name),
  );
  const tlsVariables = [...query]
    .filter(([name]) => TLS_PARAMETERS.includes(name))
    // node-postgres's "no-verify" is libpq's "require".
    .map(([name, value]) => [`PG${name.toUpperCase()}`, value === 'no-verify' ? 'require' : value]);
  return {
    ...Object.fromEntries([...inheritedVariables, ...tlsVariables]),
    PGHOST: host,
    PGPORT: String(port),
    PGUSER: user,
    PGPASSWORD: password ?? undefined,
    PGDATABASE: database,
    PGCONNECT_TIMEOUT: '30',
  };
}

function startTool(
  command: string,
  args: string[],
  databaseUrl: string,
  signal?: AbortSignal,
): ToolProcess {
  // The empty URL takes every parameter from the environment.
  const child = spawn(command, ['--dbname=postgresql://', '--no-password', ...args], {
    env: buildToolEnvironment(databaseUrl),
    signal,
  });
  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (errorOutput += text));
  const exitError = new Promise<BackupError | null>((resolve) => {
    child.on('error', ({ code }: NodeJS.ErrnoException) => {
      const reason =
        code === 'ENOENT' ? "not on PATH. Install PostgreSQL's client programs." : code;
      resolve(new BackupError(`${command} failed: ${reason}`));
    });
    child.on('close', (exitCode) => {
      const message = `${command} failed with exitCode=${exitCode}: ${errorOutput.trim()}`;
      resolve(exitCode === 0 ? null : new BackupError(message));
    });
  });
  return { stdin: child.stdin, stdout: child.stdout, exitError, kill: () => child.kill() };
}

/** Yields a dump of the state that `exportedSnapshot`, from `pg_export_snapshot()`, identifies. */
export async function* dumpDatabase(
  databaseUrl: string,
  exportedSnapshot: string,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  // Most of the data is ciphertext, which a higher compression level does not shrink.
  const args = ['--format=custom', '--compress=1', `--snapshot=${exportedSnapshot}`];
  const tool = startTool('pg_dump', args, databaseUrl, signal);
  try {
    yield* tool.stdout;
    const error = await tool.exitError;
    if (error) throw error;
  } finally {
    tool.kill();
  }
}

/** Loads `dump` in one transaction, so a failure or a truncated `dump` changes nothing. */
export async function loadDatabaseDump(databaseUrl: string, dump: Readable): Promise<void> {
  const args = ['--single-transaction', '--no-owner', '--no-privileges', '--no-tablespaces'];
  const tool = startTool('pg_restore', args, databaseUrl);
  // The exit status decides the result: if pg_restore fails, the pipeline reports only EPIPE.
  await Promise.allSettled([pipeline(dump, tool.stdin)]);
  const error = await tool.exitError;
  if (error) throw error;
}
