// Fonts for text that is extracted but never painted, in any script and without a font file. Each
// is the standard Courier with a ToUnicode map to one block of 256 code points.

/** A simple font has this many character codes. */
const BLOCK_SIZE = 256;
/** Courier's advance, as a fraction of the font size. */
export const GLYPH_WIDTH = 0.6;

/** The entries of every font's dictionary, other than ToUnicode. */
export const FONT_ENTRIES = {
  Type: 'Font',
  Subtype: 'Type1',
  BaseFont: 'Courier',
  FirstChar: 0,
  LastChar: BLOCK_SIZE - 1,
  Widths: Array<number>(BLOCK_SIZE).fill(GLYPH_WIDTH * 1000),
  // Every code gets a glyph, because some viewers drop a character that has no outline.
  Encoding: { Type: 'Encoding', Differences: [0, ...Array<string>(BLOCK_SIZE).fill('X')] },
};

/** Consecutive characters of one font. */
export interface TextRun {
  blockIndex: number;
  codes: number[];
}

export function getFontName(blockIndex: number): string {
  return `DrawerfulOcr${blockIndex}`;
}

export function buildUnicodeMap(blockIndex: number): string {
  const firstCharacter = String.fromCodePoint(blockIndex * BLOCK_SIZE);
  const utf16 = Buffer.from(firstCharacter, 'utf16le').swap16().toString('hex');
  return `/CIDInit /ProcSet findresource begin
12 dict begin
begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def
/CMapType 2 def
1 begincodespacerange <00> <FF> endcodespacerange
1 beginbfrange <00> <FF> <${utf16}> endbfrange
endcmap
CMapName currentdict /CMap defineresource pop
end
end`;
}

export function encodeCharacters(characters: string[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of characters) {
    const codePoint = character.codePointAt(0) ?? 0;
    const blockIndex = Math.floor(codePoint / BLOCK_SIZE);
    const code = codePoint % BLOCK_SIZE;
    const lastRun = runs.at(-1);
    if (lastRun?.blockIndex === blockIndex) lastRun.codes.push(code);
    else runs.push({ blockIndex, codes: [code] });
  }
  return runs;
}
