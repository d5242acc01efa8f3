import { type Box, getCenter, getHorizontalOverlap, getVerticalOverlap } from './box';
import type { RecognizedLine, RecognizedWord } from './engine';
import { countCharacters, getMeanConfidence } from './words';

const MIN_NEW_WORD_CONFIDENCE = 60;
/** A confident fragment must not replace a whole word. */
const MIN_REPLACEMENT_LENGTH_RATIO = 0.7;
const MIN_LINE_OVERLAP_RATIO = 0.4;
const ALTERNATIVE_WORD_PATTERN = /[\p{L}\p{M}]{4,}/gu;
/** Dashed rules are recognized as one letter repeated. */
const REPEATED_LETTER_PATTERN = /(.)\1\1/u;

function isOverlapping(first: Box, second: Box): boolean {
  return (
    getHorizontalOverlap(first, second) > Math.min(first.width, second.width) / 2 &&
    getVerticalOverlap(first, second) > Math.min(first.height, second.height) / 2
  );
}

function getLineOverlapRatio(line: RecognizedLine, box: Box): number {
  return Math.max(
    ...line.map((word) => getVerticalOverlap(word, box) / Math.max(word.height, box.height)),
  );
}

/** Combines recognition passes over one image, keeping the most confident result for each word. */
export class Transcript {
  private readonly rejectedWords: RecognizedWord[] = [];

  /** `lines` are the first pass's, from top to bottom. */
  constructor(private lines: RecognizedLine[] = []) {}

  getWords(): RecognizedWord[] {
    return this.lines.flat();
  }

  mergeWords(newWords: RecognizedWord[]): void {
    const pendingWords = new Set(newWords);
    for (const newWord of pendingWords) {
      // Passes can split the same text differently, so overlapping words are compared as groups.
      const oldGroup = this.getWords().filter((word) => isOverlapping(word, newWord));
      const newGroup = [...pendingWords].filter(
        (word) => word === newWord || oldGroup.some((oldWord) => isOverlapping(oldWord, word)),
      );
      for (const word of newGroup) pendingWords.delete(word);
      this.mergeGroup(oldGroup, newGroup);
    }
  }

  /**
   * Returns the lines, then one line of the other spellings that passes produced, since search
   * should match whichever is right. Numbers get none: a second amount or date would mislead.
   */
  getText(): string {
    const text = this.lines.map((line) => line.map((word) => word.text).join(' ')).join('\n');
    const acceptedSpellings = new Set(text.toLowerCase().match(ALTERNATIVE_WORD_PATTERN));
    const alternatives = this.rejectedWords
      .flatMap((word) => word.text.match(ALTERNATIVE_WORD_PATTERN) ?? [])
      .filter((spelling) => !REPEATED_LETTER_PATTERN.test(spelling))
      .filter((spelling) => !acceptedSpellings.has(spelling.toLowerCase()));
    return `${text}\n${[...new Set(alternatives)].join(' ')}`.trim();
  }

  private mergeGroup(oldGroup: RecognizedWord[], newGroup: RecognizedWord[]): void {
    const minConfidence =
      oldGroup.length > 0 ? getMeanConfidence(oldGroup) : MIN_NEW_WORD_CONFIDENCE;
    const minLength = MIN_REPLACEMENT_LENGTH_RATIO * countCharacters(oldGroup);
    if (getMeanConfidence(newGroup) <= minConfidence || countCharacters(newGroup) < minLength) {
      this.rejectedWords.push(...newGroup);
      return;
    }
    for (const word of newGroup) this.insertWord(word);
    this.rejectedWords.push(...oldGroup);
    this.lines = this.lines
      .map((line) => line.filter((word) => !oldGroup.includes(word)))
      .filter((line) => line.length > 0);
  }

  /** Adds `word` to the line at its height, or as a new line. */
  private insertWord(word: RecognizedWord): void {
    const ratios = this.lines.map((line) => getLineOverlapRatio(line, word));
    const maxRatio = Math.max(...ratios);
    const nearestLine = this.lines[ratios.indexOf(maxRatio)];
    if (nearestLine && maxRatio >= MIN_LINE_OVERLAP_RATIO) {
      const nextIndex = nearestLine.findIndex((other) => other.left > word.left);
      nearestLine.splice(nextIndex === -1 ? nearestLine.length : nextIndex, 0, word);
      return;
    }
    const previousIndex = this.lines.findLastIndex((line) =>
      line.some((other) => getCenter(other).y < getCenter(word).y),
    );
    this.lines.splice(previousIndex + 1, 0, [word]);
  }
}
