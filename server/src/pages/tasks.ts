import type { Rotation } from '@drawerful/contract';
import { and, eq, lte } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import { documents } from '../documents/tables';
import { defineTask, enqueueJob } from '../jobs/task';
import { deleteOrphanedFiles } from '../storage/pendingFiles';
import { prerenderPreview } from './previews';
import { loadFileRow } from './queries';

/** The pages that a viewer opens on. Later pages are rendered when first requested. */
const PRERENDERED_PAGE_COUNT = 3;
/** A request renders a missing preview itself, so more attempts would gain nothing. */
const MAX_PREVIEW_ATTEMPTS = 2;
/** After jobs of the default priority, which a large import would otherwise delay. */
const PREVIEW_JOB_PRIORITY = 10;
const STALLED_UPLOAD_AGE_MS = 24 * 60 * 60_000;

interface PreviewPayload {
  fileId: string;
  rotation: Rotation;
}

export const renderPreviewsTask = defineTask<PreviewPayload>({
  name: 'render_previews',
  async run(dependencies, { fileId, rotation }) {
    const file = await loadFileRow(dependencies.database, fileId);
    await dependencies.decoder.runInBackground(async () => {
      await prerenderPreview(dependencies, { file, filePageIndex: 0, rotation }, 'thumb');
      const pageCount = Math.min(file.pageCount, PRERENDERED_PAGE_COUNT);
      for (let filePageIndex = 0; filePageIndex < pageCount; filePageIndex += 1) {
        await prerenderPreview(dependencies, { file, filePageIndex, rotation }, 'full');
      }
    });
  },
});

export async function enqueuePreviews(
  transaction: Transaction,
  payload: PreviewPayload,
): Promise<void> {
  await enqueueJob(transaction, renderPreviewsTask, payload, {
    priority: PREVIEW_JOB_PRIORITY,
    maxAttempts: MAX_PREVIEW_ATTEMPTS,
  });
}

/** A "failed" document is listed with the pages that it has, and its upload can still finish. */
export const markStalledUploadsTask = defineTask({
  name: 'mark_stalled_uploads',
  cron: '*/10 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    const cutoff = new Date(now.getTime() - STALLED_UPLOAD_AGE_MS);
    await database
      .update(documents)
      .set({ status: 'failed', updatedAt: now })
      .where(and(eq(documents.status, 'uploading'), lte(documents.createdAt, cutoff)));
  },
});

const deleteInterruptedWritesTask = defineTask({
  name: 'delete_interrupted_writes',
  cron: '17 * * * *',
  run: ({ fileStore }) => fileStore.deleteInterruptedWrites(STALLED_UPLOAD_AGE_MS),
});

const deleteOrphanedFilesTask = defineTask({
  name: 'delete_orphaned_files',
  cron: '47 * * * *',
  run: deleteOrphanedFiles,
});

export const pageTasks = [
  renderPreviewsTask,
  markStalledUploadsTask,
  deleteInterruptedWritesTask,
  deleteOrphanedFilesTask,
];
