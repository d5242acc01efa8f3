import type { Rotation } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import type { DocumentRow } from '../documents/tables';
import { ApiError } from '../http/apiError';
import type { SourceFile } from '../pages/decoder';
import { detectMediaType } from '../pages/mediaType';
import { createSourceFile } from '../pages/originals';
import { listPageSources } from '../pages/queries';
import { pages } from '../pages/tables';

export interface FirstPage {
  file: SourceFile;
  pageIndex: number;
  rotation: Rotation;
}

/** Validates `bytes` as an upload is validated, but in memory. Returns null if it needs a password. */
export async function openPostedFirstPage(
  { decoder }: Dependencies,
  bytes: Buffer,
  rotation: Rotation,
): Promise<FirstPage | null> {
  const mediaType = await detectMediaType(bytes);
  if (!mediaType) throw new ApiError('unsupported_file_type');
  const file: SourceFile = { mediaType, byteCount: bytes.length, loadBytes: async () => bytes };
  const { needsPassword } = await decoder.inspectFile(file);
  return needsPassword ? null : { file, pageIndex: 0, rotation };
}

/** Returns null if `document` has no page yet, or if its first page needs a password. */
export async function openStoredFirstPage(
  { database, fileStore }: Dependencies,
  { id, firstPageIndex }: DocumentRow,
): Promise<FirstPage | null> {
  if (firstPageIndex === null) return null;
  const [source] = await listPageSources(database, id, eq(pages.index, firstPageIndex));
  if (!source || source.file.needsPassword) return null;
  return {
    file: createSourceFile(fileStore, source.file),
    pageIndex: source.filePageIndex,
    rotation: source.rotation,
  };
}
