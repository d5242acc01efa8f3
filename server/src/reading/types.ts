/** The clockwise angle, in degrees, by which a page must be rotated for its text to be upright. */
export type TextRotation = 0 | 90 | 180 | 270;

/**
 * A word and its bounding box, as fractions (0 to 1) of the page's width and height from its top
 * left corner. The page is taken after the file's own orientation and before `pages.rotation`.
 */
export interface WordBox {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PageContent {
  /** In reading order, with "\n" between lines. */
  text: string;
  /** "unreadable": the file needs a password, or reading failed or timed out. */
  source: 'text_layer' | 'ocr' | 'unreadable';
  /** From 0 to 100. A text layer has 100. */
  confidence: number;
  /** OCR only, in reading order. */
  words?: WordBox[];
  /** OCR only. Defaults to 0. */
  textRotation?: TextRotation;
}

/** The positions of a page's recognized words. */
export type WordLayout = Required<Pick<PageContent, 'words' | 'textRotation'>>;

/** The embedded text of one PDF page, including form values. */
export interface TextLayer {
  pageIndex: number;
  text: string;
  /** True if the page may show words that `text` lacks. */
  needsOcr: boolean;
}
