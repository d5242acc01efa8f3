import { createInProcessCoordinator } from '@drawerful/app/src/device/coordinator';
import type { FileStorage } from '@drawerful/app/src/device/files';
import { createSqliteRecordStore } from '@drawerful/app/src/device/phone/sqliteRecordStore';
import { createRecordScope } from '@drawerful/app/src/services/records/recordScope';
import { createScanStack } from '@drawerful/app/src/services/scan/scanStack';
import { RETRY_DELAYS_MS } from '@drawerful/app/src/services/uploads/retryPolicy';
import { RECEIPT_COLLECTION } from '@drawerful/app/src/services/uploads/sentReceipt';
import { createUploadQueue } from '@drawerful/app/src/services/uploads/uploadQueue';
import type { UploadTransport } from '@drawerful/app/src/services/uploads/uploadTransport';
import { vi } from 'vitest';
import { createIncomingFile, createMemoryDevice } from '../helpers/memoryDevice';
import { createFaultInjector } from './faultInjector';
import { createSqliteConnection, Database } from './sqliteConnection';

const MAX_ROUND_COUNT = 500;
const DRAFT_FIELDS = { folderId: null, sensitive: false, dueDate: null, expiryDate: null };

interface RunOptions {
  seed: number;
  scans: { name: string; pages: Buffer[] }[];
  createTransport(files: FileStorage): UploadTransport;
}

/**
 * Submits and uploads `scans` from the phone's SQLite store, while any SQL write, file deletion or
 * request can fail. The caller must fake `Date`.
 */
export async function runWithInterruptions({ seed, scans, createTransport }: RunOptions) {
  const device = createMemoryDevice();
  const database = new Database();
  // sql.js would otherwise create, lock and delete an emulated journal file for each transaction.
  database.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  const injector = createFaultInjector(seed);
  const requests = Object.entries(createTransport(device.files));
  const transport = Object.fromEntries(
    requests.map(([name, request]) => [name, injector.wrapRequest(request)]),
  );
  const files = {
    ...device.files,
    async deleteFile(key: string) {
      await injector.injectFault(['restart']);
      await device.files.deleteFile(key);
    },
  };

  function openRecords(beforeWrite?: () => Promise<void>) {
    const recordStore = createSqliteRecordStore(createSqliteConnection(database, beforeWrite));
    return createRecordScope({ recordStore, coordinator: createInProcessCoordinator() }, 'scope');
  }

  /** Only `database` and the stored files carry over from the previous launch. */
  function launchApp() {
    injector.startProcess();
    const records = openRecords(() => injector.injectFault(['restart', 'fullDisk']));
    return {
      stack: createScanStack(records, { ...device, files }),
      queue: createUploadQueue({ ...device, records, files, transport }),
    };
  }

  /** Submits each draft and retries each failed job, as a user would. True if nothing is left. */
  async function runRound({ stack, queue }: ReturnType<typeof launchApp>) {
    await stack.open();
    await queue.open();
    for (const { id } of stack.getSnapshot()) {
      await stack.submitDraft(id, { ...DRAFT_FIELDS, name: id });
    }
    for (const { localId } of queue.getSnapshot()) await queue.retryJob(localId);
    await queue.runDueJobs(new AbortController().signal);
    return queue.getSnapshot().length === 0;
  }

  const initialStack = createScanStack(openRecords(), device);
  for (const { name, pages } of scans) {
    for (const page of pages) await initialStack.addFile(name, createIncomingFile(page), null);
  }

  let app = launchApp();
  let roundCount = 0;
  while (!(await runRound(app).catch(() => false))) {
    roundCount += 1;
    if (roundCount > MAX_ROUND_COUNT) throw new Error(`The queue never emptied with seed=${seed}`);
    if (injector.isTerminated()) app = launchApp();
    vi.setSystemTime(Date.now() + Math.max(...RETRY_DELAYS_MS));
  }

  const receipts = await openRecords().listRecords(RECEIPT_COLLECTION);
  database.close();
  return {
    injectedFaults: injector.injectedFaults,
    receiptCount: receipts.length,
    storedFileCount: device.countStoredFiles(),
  };
}
