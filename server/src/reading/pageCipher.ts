import type { filePages } from '../pages/tables';
import type { BusinessKeys } from '../storage/keyStore';
import { encryptText, tryDecryptText } from '../storage/textCipher';
import type { PageContent, WordLayout } from './types';

/** Increment when the reader's output changes, so that older results can be identified. */
export const READER_VERSION = 1;

export interface FilePageId {
  fileId: string;
  filePageIndex: number;
}

export type PageTextColumns = Pick<
  typeof filePages.$inferSelect,
  'textSource' | 'textConfidence' | 'encryptedText' | 'encryptedWordLayout' | 'readerVersion'
>;

/** Ends the reading of a page, and keeps any text that it already has. */
export const UNREADABLE_PAGE_COLUMNS: Partial<PageTextColumns> = {
  textSource: 'unreadable',
  textConfidence: 0,
  readerVersion: READER_VERSION,
};

/** Binds a ciphertext to its row and column. */
function buildContext({ fileId, filePageIndex }: FilePageId, field: 'text' | 'layout'): string {
  return `${fileId}/${filePageIndex}/${field}`;
}

export function encryptPageText(keys: BusinessKeys, page: FilePageId, text: string): Buffer {
  return encryptText(keys, text, buildContext(page, 'text'));
}

/** Returns the `file_pages` columns that store `content`. */
export function encryptPageContent(
  keys: BusinessKeys,
  page: FilePageId,
  { text, source, confidence, words, textRotation = 0 }: PageContent,
): PageTextColumns {
  return {
    textSource: source,
    textConfidence: Math.round(confidence),
    encryptedText: encryptPageText(keys, page, text),
    encryptedWordLayout: words
      ? encryptText(keys, JSON.stringify({ words, textRotation }), buildContext(page, 'layout'))
      : null,
    readerVersion: READER_VERSION,
  };
}

/** Returns "" if the page has no stored text, and undefined if its text is damaged. */
export function decryptPageText(
  keys: BusinessKeys,
  page: FilePageId & Pick<PageTextColumns, 'encryptedText'>,
): string | undefined {
  if (!page.encryptedText) return '';
  return tryDecryptText(keys, page.encryptedText, buildContext(page, 'text'));
}

/** Returns undefined if the page's layout is absent or damaged. */
export function decryptWordLayout(
  keys: BusinessKeys,
  page: FilePageId & Pick<PageTextColumns, 'encryptedWordLayout'>,
): WordLayout | undefined {
  if (!page.encryptedWordLayout) return undefined;
  const json = tryDecryptText(keys, page.encryptedWordLayout, buildContext(page, 'layout'));
  return json === undefined ? undefined : JSON.parse(json);
}

export function hasDamagedContent(keys: BusinessKeys, page: FilePageId & PageTextColumns): boolean {
  if (decryptPageText(keys, page) === undefined) return true;
  return page.encryptedWordLayout !== null && decryptWordLayout(keys, page) === undefined;
}
