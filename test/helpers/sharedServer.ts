import { startTestServer, type TestServer } from './server';

let pendingServer: Promise<TestServer> | undefined;

/**
 * Returns the server that the test files of this Vitest worker share, with its clock reset. Use it
 * in a file that reads and changes only the accounts and businesses that it creates.
 */
export async function getSharedServer(): Promise<TestServer> {
  pendingServer ??= startTestServer();
  const server = await pendingServer;
  server.clock.resetTime();
  return server;
}
