import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PDFBool, PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';
import sharp from 'sharp';

// Every generated file has a random id in its metadata, so no two have the same sha256.

export interface ImageOptions {
  /** As stored, before `orientation`. */
  width?: number;
  height?: number;
  /** Any CSS color. The top-left quadrant is always red, which identifies the orientation. */
  background?: string;
  /** The EXIF orientation, 1 to 8. */
  orientation?: number;
  /** The EXIF image description. */
  description?: string;
}

export interface PdfOptions {
  /** One page is generated for each entry. */
  pageTexts?: string[];
  userPassword?: string;
  ownerPassword?: string;
}

function createImage(options: ImageOptions) {
  const { width = 300, height = 400, background = 'white', orientation = 1 } = options;
  const marker = {
    width: Math.ceil(width / 2),
    height: Math.ceil(height / 2),
    channels: 3,
    background: 'red',
  } as const;
  return sharp({ create: { width, height, channels: 4, background } })
    .composite([{ input: { create: marker }, gravity: 'northwest' }])
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { ImageDescription: options.description ?? randomUUID() } });
}

const TEMPLATE_ID = randomUUID();
const TEMPLATE_JPEG = await createImage({ description: TEMPLATE_ID }).jpeg().toBuffer();

/** Without `options` it copies a template and replaces the id, which saves an encoding. */
export async function createJpeg(options?: ImageOptions): Promise<Buffer> {
  if (options) return createImage(options).jpeg().toBuffer();
  const jpeg = Buffer.from(TEMPLATE_JPEG);
  jpeg.write(randomUUID(), jpeg.indexOf(TEMPLATE_ID));
  return jpeg;
}

export function createPng(options: ImageOptions = {}): Promise<Buffer> {
  return createImage(options).png().toBuffer();
}

/** Returns the same picture at 96 by 128, encoded with libheif because sharp cannot write HEIC. */
export function readHeicFixture(): Promise<Buffer> {
  return readFile(new URL('../fixtures/marker.heic', import.meta.url));
}

/** Generates a PDF of US Letter pages with a text layer. */
export async function createPdf(options: PdfOptions = {}): Promise<Buffer> {
  const { pageTexts = ['Page 1'], userPassword, ownerPassword } = options;
  const pdf = await PDFDocument.create();
  pdf.setSubject(randomUUID());
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) {
    pdf.addPage([612, 792]).drawText(text, { x: 72, y: 700, size: 14, maxWidth: 468, font });
  }
  if (userPassword || ownerPassword) pdf.encrypt({ userPassword, ownerPassword });
  return Buffer.from(await pdf.save());
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Generates a PDF whose only visible content is the `value` of a borderless text field. */
export async function createFormPdf(value: string, { hasAppearance = true } = {}): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.setSubject(randomUUID());
  const form = pdf.getForm();
  const field = form.createTextField('city');
  field.setText(value);
  field.addToPage(pdf.addPage([612, 792]), { x: 72, y: 600, borderWidth: 0 });
  if (!hasAppearance) {
    field.acroField.getWidgets().forEach((widget) => widget.dict.delete(PDFName.of('AP')));
    form.acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
  }
  return Buffer.from(await pdf.save({ updateFieldAppearances: false }));
}

/** Appends zeros, which decoders ignore, so that the file has `byteCount` bytes. */
export function padFile(file: Buffer, byteCount: number): Buffer {
  return Buffer.concat([file], byteCount);
}
