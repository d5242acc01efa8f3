import { createRequire } from 'node:module';
import path from 'node:path';

const requirePackage = createRequire(import.meta.url);

function getLanguagePackageName(language: string): string {
  return `@tesseract.js-data/${language}`;
}

export function isLanguageInstalled(language: string): boolean {
  try {
    requirePackage.resolve(getLanguagePackageName(language));
    return true;
  } catch {
    return false;
  }
}

/** Returns the path of the gzipped model of `language`, a Tesseract code such as "eng". */
export function getLanguageDataPath(language: string): string {
  const { langPath } = requirePackage(getLanguagePackageName(language)) as { langPath: string };
  return path.join(langPath, `${language}.traineddata.gz`);
}
