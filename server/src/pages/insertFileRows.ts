import type { Rotation } from '@drawerful/contract';
import { getTableColumns, sql } from 'drizzle-orm';
import { buildColumnPlaceholders } from '../db/placeholders';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import type { ReceivedFile } from './receiveFile';
import { filePages, files, pages, uploads, type UploadRow } from './tables';

interface FileRows extends ReceivedFile {
  upload: UploadRow;
  /** The index of the file's first page in the document. */
  firstIndex: number;
  rotation: Rotation;
}

const FILE_ID = sql`${sql.placeholder('id')}`;
const PAGE_SIZES = sql`jsonb_to_recordset(${sql.placeholder('pageSizesJson')})
  as size (index integer, width integer, height integer)`;
const DOCUMENT_PAGE_INDEX = sql`${sql.placeholder('firstIndex')} + size.index`;

// Drizzle's INSERT ... SELECT takes every column of the table, in the table's order.
const FILE_PAGE_VALUES = {
  fileId: FILE_ID.as('file_id'),
  index: sql`size.index`.as('index'),
  width: sql`size.width`.as('width'),
  height: sql`size.height`.as('height'),
  textSource: sql`null`.as('text_source'),
  textConfidence: sql`0`.as('text_confidence'),
  encryptedText: sql`null`.as('encrypted_text'),
  encryptedWordLayout: sql`null`.as('encrypted_word_layout'),
  readerVersion: sql`null`.as('reader_version'),
};

const PAGE_VALUES = {
  documentId: sql`${sql.placeholder('documentId')}`.as('document_id'),
  index: DOCUMENT_PAGE_INDEX.as('index'),
  position: DOCUMENT_PAGE_INDEX.as('position'),
  rotation: sql`${sql.placeholder('rotation')}`.as('rotation'),
  fileId: FILE_ID.as('file_id'),
  filePageIndex: sql`size.index`.as('file_page_index'),
  createdAt: sql`${sql.placeholder('createdAt')}`.as('created_at'),
  removedAt: sql`null`.as('removed_at'),
  removedBy: sql`null`.as('removed_by'),
};

const getInsertQuery = memoizePreparedQuery((executor) => {
  const fileInsert = executor.insert(files).values(buildColumnPlaceholders(getTableColumns(files)));
  const filePagesInsert = executor
    .insert(filePages)
    .select(executor.select(FILE_PAGE_VALUES).from(PAGE_SIZES));
  const pagesInsert = executor.insert(pages).select(executor.select(PAGE_VALUES).from(PAGE_SIZES));
  return executor
    .with(
      executor.$with('new_file').as(fileInsert),
      executor.$with('new_file_pages').as(filePagesInsert),
      executor.$with('new_pages').as(pagesInsert),
    )
    .insert(uploads)
    .values(buildColumnPlaceholders(getTableColumns(uploads)));
});

/** Inserts a file, its pages and its upload record in one statement, to save round trips. */
export async function insertFileRows(
  transaction: Transaction,
  { file, pageSizes, upload, firstIndex, rotation }: FileRows,
): Promise<void> {
  const pageSizesJson = JSON.stringify(pageSizes.map((size, index) => ({ ...size, index })));
  await getInsertQuery(transaction).execute({
    ...file,
    ...upload,
    pageSizesJson,
    firstIndex,
    rotation,
  });
}
