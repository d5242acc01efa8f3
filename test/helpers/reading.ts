import { setTimeout as delay } from 'node:timers/promises';
import { renderPaperScan } from '@drawerful/dev/src/sample/renderPaper';
import { documents } from '@drawerful/server/src/documents/tables';
import { and, eq } from 'drizzle-orm';
import type { TestServer } from './server';

const READING_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 25;

/** Resolves once the document is read, indexed and screened. The server needs `readsPages`. */
export async function waitForReading(server: TestServer, documentId: string) {
  const isRead = and(eq(documents.id, documentId), eq(documents.reading, 'done'));
  const deadline = Date.now() + READING_TIMEOUT_MS;
  while ((await server.dependencies.database.$count(documents, isRead)) === 0) {
    if (Date.now() > deadline) throw new Error(`Reading timed out for documentId=${documentId}`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Generates a JPEG of a letter whose body is `text`. */
export function createTextScan(text: string) {
  return renderPaperScan({
    issuer: 'Harbor Supply',
    issuerAddress: '12 Dock Street',
    accentColor: '#222222',
    title: 'Notice',
    fields: [],
    paragraphs: [text],
  });
}
