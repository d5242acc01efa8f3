import type { PageContent } from '../types';
import { getWorker, recognizeLines } from './engine';
import { decodeGrayImage } from './grayImage';

const MAX_SIDE_PIXELS = 2200;

export interface RecognitionOptions {
  /** Tesseract language codes, such as "eng". */
  languages: string[];
}

/** Recognizes the text of a JPEG or PNG. Calls in one process must not overlap. */
export async function recognizePage(
  encodedImage: Uint8Array,
  { languages }: RecognitionOptions,
): Promise<PageContent> {
  const page = await decodeGrayImage(encodedImage, MAX_SIDE_PIXELS);
  const lines = await recognizeLines(await getWorker(languages), page, 'page');
  const words = lines.flat();
  return {
    text: lines.map((line) => line.map((word) => word.text).join(' ')).join('\n'),
    source: 'ocr',
    confidence: Math.round(words.reduce((sum, word) => sum + word.confidence / words.length, 0)),
    words: words.map(({ text, left, top, width, height }) => ({
      text,
      left: left / page.width,
      top: top / page.height,
      width: width / page.width,
      height: height / page.height,
    })),
  };
}
