import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  export interface ProvidedContext {
    serverBuildDirectory: string;
  }
}

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../server');

/** Builds the server next to `server/dist`, where its packages and migrations resolve. */
export default async function buildServer(project: TestProject) {
  const outputDirectory = await mkdtemp(path.join(SERVER_DIRECTORY, 'dist-test-'));
  await promisify(execFile)(process.execPath, ['build.js', outputDirectory], {
    cwd: SERVER_DIRECTORY,
  });
  project.provide('serverBuildDirectory', outputDirectory);
  return () => rm(outputDirectory, { recursive: true, force: true });
}
