import { createInterface } from 'node:readline';
import { gt } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import { files, type FileRow } from '../pages/tables';
import type { Snapshot } from './snapshot';

const BATCH_SIZE = 2000;

export interface ListedFile extends Pick<FileRow, 'id' | 'businessId' | 'sha256' | 'byteCount'> {
  /** An ISO 8601 timestamp. */
  createdAt: string;
}

/** Yields every file that `transaction` sees, one JSON object per line. */
export async function* serializeFileList(transaction: Transaction): AsyncGenerator<Buffer> {
  const { id, businessId, sha256, byteCount, createdAt } = files;
  let lastId: string | undefined;
  for (;;) {
    const rows = await transaction
      .select({ id, businessId, sha256, byteCount, createdAt })
      .from(files)
      .where(lastId ? gt(id, lastId) : undefined)
      .orderBy(id)
      .limit(BATCH_SIZE);
    if (rows.length === 0) return;
    yield Buffer.from(rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
    lastId = rows.at(-1)?.id;
  }
}

export async function* readFileList(snapshot: Snapshot): AsyncGenerator<ListedFile> {
  const input = await snapshot.openPart('files');
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line) as ListedFile;
  } finally {
    input.destroy();
  }
}
