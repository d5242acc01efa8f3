import type { RecognizedWord } from './engine';

const MIN_LEGIBLE_CONFIDENCE = 70;

export function isLegibleWord({ text, confidence }: RecognizedWord): boolean {
  return confidence >= MIN_LEGIBLE_CONFIDENCE && /[\p{L}\p{M}\p{N}]{3}/u.test(text);
}

export function countCharacters(words: RecognizedWord[]): number {
  return words.reduce((count, word) => count + word.text.length, 0);
}

/** Returns the mean confidence per character, or 0 if there are no words. */
export function getMeanConfidence(words: RecognizedWord[]): number {
  const total = words.reduce((sum, word) => sum + word.confidence * word.text.length, 0);
  return total / Math.max(1, countCharacters(words));
}
