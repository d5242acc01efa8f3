import { createRequire } from 'node:module';

const requirePackage = createRequire(import.meta.url);

export function isLanguageInstalled(language: string): boolean {
  try {
    getLanguageDataPath(language);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the path of the gzipped model of `language`, a Tesseract code such as "eng". It is the
 * file that tesseract.js downloads by default: the LSTM model without the legacy engine's data.
 */
export function getLanguageDataPath(language: string): string {
  return requirePackage.resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  );
}
