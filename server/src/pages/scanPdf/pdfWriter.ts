import { formatPdfValue, type PdfDictionary, PdfReference } from './pdfSyntax';

/** The comment's bytes above 127 mark the file as binary. */
const HEADER = '%PDF-1.7\n%\xE2\xE3\xCF\xD3\n';
const OFFSET_DIGIT_COUNT = 10;
/** Small chunks are merged, because each chunk costs a write to the socket. */
const MAX_MERGED_CHUNK_BYTES = 16 * 1024;

/**
 * Serializes a new PDF object by object. pdf-lib can only save a whole document into one buffer;
 * this writer keeps nothing but offsets, and passes the buffers of streams on without a copy.
 */
export class PdfWriter {
  /** By object number, less one. */
  private readonly objectOffsets: number[] = [];
  private readonly pendingChunks: Uint8Array[] = [];
  private byteCount = 0;

  constructor() {
    this.writeText(HEADER);
  }

  /** Returns a reference to an object that a later `writeDictionary` must write. */
  reserveReference(): PdfReference {
    this.objectOffsets.push(0);
    return new PdfReference(this.objectOffsets.length);
  }

  writeDictionary(dictionary: PdfDictionary, reference = this.reserveReference()): PdfReference {
    this.startObject(reference);
    this.writeText(`${formatPdfValue(dictionary)}\nendobj\n`);
    return reference;
  }

  writeStream(dictionary: PdfDictionary, chunks: Uint8Array[]): PdfReference {
    const reference = this.reserveReference();
    const length = chunks.reduce((total, chunk) => total + chunk.length, 0);
    this.startObject(reference);
    this.writeText(`${formatPdfValue({ ...dictionary, Length: length })}\nstream\n`);
    for (const chunk of chunks) this.writeBytes(chunk);
    this.writeText('\nendstream\nendobj\n');
    return reference;
  }

  /** Ends the file with the cross-reference table and `trailer`. */
  writeTrailer(trailer: PdfDictionary): void {
    const tableOffset = this.byteCount;
    const entryCount = this.objectOffsets.length + 1;
    const entries = this.objectOffsets.map(
      (offset) => `${String(offset).padStart(OFFSET_DIGIT_COUNT, '0')} 00000 n \n`,
    );
    this.writeText(`xref\n0 ${entryCount}\n0000000000 65535 f \n${entries.join('')}`);
    this.writeText(`trailer\n${formatPdfValue({ ...trailer, Size: entryCount })}\n`);
    this.writeText(`startxref\n${tableOffset}\n%%EOF\n`);
  }

  /** Returns the output since the previous call. */
  takeChunks(): Uint8Array[] {
    return this.pendingChunks.splice(0);
  }

  private startObject({ objectNumber }: PdfReference): void {
    this.objectOffsets[objectNumber - 1] = this.byteCount;
    this.writeText(`${objectNumber} 0 obj\n`);
  }

  private writeText(text: string): void {
    this.writeBytes(Buffer.from(text, 'latin1'));
  }

  private writeBytes(bytes: Uint8Array): void {
    const lastChunk = this.pendingChunks.at(-1);
    if (lastChunk && lastChunk.length + bytes.length <= MAX_MERGED_CHUNK_BYTES) {
      this.pendingChunks.splice(-1, 1, Buffer.concat([lastChunk, bytes]));
    } else {
      this.pendingChunks.push(bytes);
    }
    this.byteCount += bytes.length;
  }
}
