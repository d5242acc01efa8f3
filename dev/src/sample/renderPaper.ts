import { colorString, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import { layoutPaper, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from './layoutPaper';
import type { PaperContent } from './paperContent';

const RULE_COLOR = '#cbd2d9';
const SCAN_DPI = 200;

/** Renders `content` as a PDF with a text layer. */
export async function renderPaperPdf(content: PaperContent): Promise<Buffer> {
  const { texts, ruleOffsets } = layoutPaper(content);
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  for (const { text, x, y, size, color, isBold, isRightAligned } of texts) {
    const font = isBold ? boldFont : regularFont;
    page.drawText(text, {
      x: isRightAligned ? x - font.widthOfTextAtSize(text, size) : x,
      y: PAGE_HEIGHT - y,
      size,
      font,
      color: colorString(color).rgb,
    });
  }
  for (const offset of ruleOffsets) {
    const y = PAGE_HEIGHT - offset;
    page.drawLine({
      start: { x: MARGIN, y },
      end: { x: PAGE_WIDTH - MARGIN, y },
      color: colorString(RULE_COLOR).rgb,
    });
  }
  return Buffer.from(await pdf.save());
}

/** Renders `content` as a JPEG, as a phone's scanner would deliver it. */
export async function renderPaperScan(content: PaperContent): Promise<Buffer> {
  const { texts, ruleOffsets } = layoutPaper(content);
  const textElements = texts.map(
    ({ text, x, y, size, color, isBold, isRightAligned }) =>
      `<text x="${x}" y="${y}" font-size="${size}" fill="${color}"
        font-weight="${isBold ? 700 : 400}" text-anchor="${isRightAligned ? 'end' : 'start'}"
      >${escapeHtml(text)}</text>`,
  );
  const ruleElements = ruleOffsets.map(
    (y) => `<path d="M${MARGIN} ${y}H${PAGE_WIDTH - MARGIN}" stroke="${RULE_COLOR}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}"
    font-family="Helvetica, Arial, sans-serif">
    <rect width="100%" height="100%" fill="#fbfaf6"/>
    ${[...ruleElements, ...textElements].join('')}
  </svg>`;
  return sharp(Buffer.from(svg), { density: SCAN_DPI }).jpeg().toBuffer();
}
