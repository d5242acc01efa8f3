import type { PaperContent } from './paperContent';

/** US Letter, in points. */
export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;
export const MARGIN = 56;
const TEXT_COLOR = '#1f2933';
const LABEL_COLOR = '#52606d';
const LINE_PATTERN = /\S.{0,88}(?=\s|$)/g;

interface TextElement {
  text: string;
  x: number;
  /** The baseline's distance from the top edge. */
  y: number;
  size: number;
  color: string;
  isBold?: boolean;
  isRightAligned?: boolean;
}

export interface PaperLayout {
  texts: TextElement[];
  /** The distance of each horizontal rule from the top edge. */
  ruleOffsets: number[];
}

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function layoutPaper(content: PaperContent): PaperLayout {
  const layout: PaperLayout = { texts: [], ruleOffsets: [116] };
  let y = 80;

  function addText(text: string, style: Partial<TextElement> = {}): void {
    layout.texts.push({ text, x: MARGIN, y, size: 11, color: TEXT_COLOR, ...style });
  }

  function addTableRow(description: string, amount: string, isBold: boolean): void {
    y += 26;
    addText(description, { isBold });
    addText(amount, { isBold, x: PAGE_WIDTH - MARGIN, isRightAligned: true });
    layout.ruleOffsets.push(y + 9);
  }

  addText(content.issuer, { size: 22, isBold: true, color: content.accentColor });
  y += 20;
  addText(content.issuerAddress, { size: 10, color: LABEL_COLOR });
  y += 58;
  addText(content.title, { size: 17, isBold: true });
  y += 10;
  for (const [label, value] of content.fields) {
    y += 20;
    addText(`${label}:`, { color: LABEL_COLOR });
    addText(value, { x: MARGIN + 120 });
  }
  if (content.lineItems) {
    y += 20;
    addTableRow('Description', 'Amount', true);
    for (const [description, amount] of content.lineItems) {
      addTableRow(description, currencyFormat.format(amount), false);
    }
    const total = content.lineItems.reduce((sum, [, amount]) => sum + amount, 0);
    addTableRow('Total', currencyFormat.format(total), true);
  }
  y += 20;
  for (const paragraph of content.paragraphs) {
    y += 12;
    for (const line of paragraph.match(LINE_PATTERN) ?? []) {
      y += 17;
      addText(line);
    }
  }
  return layout;
}
