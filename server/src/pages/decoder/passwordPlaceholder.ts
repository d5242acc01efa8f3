import { grayscale, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { LETTER_SIZE } from './sizes';

const LINES = [
  { text: 'This PDF needs a password', fontName: StandardFonts.HelveticaBold, size: 32, y: 450 },
  {
    text: 'It is saved exactly as it was sent.',
    fontName: StandardFonts.Helvetica,
    size: 22,
    y: 400,
  },
  { text: 'Share or download it to open it.', fontName: StandardFonts.Helvetica, size: 22, y: 368 },
];

/** Returns the one-page PDF that is rendered instead of a PDF that needs a password. */
export async function createPasswordPlaceholder(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([LETTER_SIZE.width, LETTER_SIZE.height]);
  for (const { text, fontName, size, y } of LINES) {
    const font = pdf.embedStandardFont(fontName);
    const x = (LETTER_SIZE.width - font.widthOfTextAtSize(text, size)) / 2;
    page.drawText(text, { x, y, size, font, color: grayscale(0.25) });
  }
  return pdf.save();
}
