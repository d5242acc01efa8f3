import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import ZipStream from 'zip-stream';

/**
 * Without a Unix mode, an entry is marked as made by MS-DOS, and Info-ZIP's `unzip` decodes its
 * name with a DOS code page despite the UTF-8 flag.
 */
const ENTRY_MODE = 0o644;

export interface ZipEntry {
  path: string;
  content: AsyncIterable<Uint8Array>;
  isCompressed: boolean;
}

/** Resolves when the entry is written, and rejects if `archive` closes first. */
function appendEntry(archive: ZipStream, entry: ZipEntry, modifiedAt: Date): Promise<void> {
  const source = Readable.from(entry.content, { objectMode: false });
  return new Promise((resolve, reject) => {
    function abortEntry(): void {
      source.destroy();
      reject(archive.errored ?? new Error('The ZIP stream closed before the entry was written'));
    }
    if (archive.destroyed) return abortEntry();

    archive.once('close', abortEntry);
    const options = {
      name: entry.path,
      date: modifiedAt,
      store: !entry.isCompressed,
      mode: ENTRY_MODE,
    };
    archive.entry(source, options, (error) => {
      archive.off('close', abortEntry);
      if (error) reject(error);
      else resolve();
    });
  });
}

/**
 * Writes `entries` to `destination` as a ZIP, with ZIP64 records where needed. The next entry is
 * requested only after `destination` has accepted the previous one. ZIP times have no time zone:
 * the UTC fields of `modifiedAt` are stored.
 */
export async function writeZip(
  entries: AsyncIterable<ZipEntry>,
  destination: Writable,
  modifiedAt: Date,
): Promise<void> {
  const archive = new ZipStream();
  async function appendEntries(): Promise<void> {
    for await (const entry of entries) await appendEntry(archive, entry, modifiedAt);
    archive.finalize();
  }
  await Promise.all([pipeline(archive, destination), appendEntries()]);
}
