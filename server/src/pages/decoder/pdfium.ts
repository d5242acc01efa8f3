import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

// PDFium's handles are pointers into WebAssembly memory. Each `with…` function frees its own.

const FPDF_ERR_PASSWORD = 4;
/** Encrypted for a certificate or a rights-management server. */
const FPDF_ERR_SECURITY = 5;
const FLAT_NORMALDISPLAY = 0;

export type Pdfium = WrappedPdfiumModule;

export interface PdfiumDocument {
  library: Pdfium;
  handle: number;
}

export class PdfPasswordError extends Error {}
export class PdfFormatError extends Error {}

let cachedLibrary: Pdfium | undefined;

async function loadLibrary(): Promise<Pdfium> {
  const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const library = await init({ wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer });
  library.PDFiumExt_Init();
  return library;
}

export function withMemory<Result>(
  library: Pdfium,
  byteCount: number,
  callback: (pointer: number) => Result,
): Result {
  const pointer = library.pdfium.wasmExports.malloc(byteCount);
  if (!pointer) throw new Error(`PDFium could not allocate byteCount=${byteCount}`);
  try {
    return callback(pointer);
  } finally {
    library.pdfium.wasmExports.free(pointer);
  }
}

function openDocument(library: Pdfium, pointer: number, byteCount: number): number {
  const handle = library.FPDF_LoadMemDocument(pointer, byteCount, '');
  if (handle) return handle;
  const errorCode = library.FPDF_GetLastError();
  const message = `FPDF_LoadMemDocument failed with errorCode=${errorCode}`;
  const isEncrypted = errorCode === FPDF_ERR_PASSWORD || errorCode === FPDF_ERR_SECURITY;
  throw isEncrypted ? new PdfPasswordError(message) : new PdfFormatError(message);
}

export async function withDocument<Result>(
  bytes: Uint8Array,
  callback: (document: PdfiumDocument) => Result,
): Promise<Result> {
  const library = (cachedLibrary ??= await loadLibrary());
  try {
    return withMemory(library, bytes.length, (pointer) => {
      library.pdfium.HEAPU8.set(bytes, pointer);
      const handle = openDocument(library, pointer, bytes.length);
      try {
        return callback({ library, handle });
      } finally {
        library.FPDF_CloseDocument(handle);
      }
    });
  } catch (error) {
    // Any other failure, such as a WebAssembly trap, can leave the instance's heap corrupt.
    if (!(error instanceof PdfPasswordError || error instanceof PdfFormatError)) {
      cachedLibrary = undefined;
    }
    throw error;
  }
}

export function withPage<Result>(
  { library, handle }: PdfiumDocument,
  pageIndex: number,
  callback: (page: number) => Result,
): Result {
  const page = library.FPDF_LoadPage(handle, pageIndex);
  if (!page) throw new PdfFormatError(`FPDF_LoadPage failed for pageIndex=${pageIndex}`);
  try {
    return callback(page);
  } finally {
    library.FPDF_ClosePage(page);
  }
}

/** Merges form values and annotations into the pages' content. It shows once a page is reloaded. */
export function flattenPages(document: PdfiumDocument, pageIndexes: number[]): void {
  const { library, handle } = document;
  // The form environment generates an appearance for each field that was saved without one.
  const formInfo = library.PDFiumExt_OpenFormFillInfo();
  const form = library.PDFiumExt_InitFormFillEnvironment(handle, formInfo);
  try {
    for (const pageIndex of pageIndexes) {
      withPage(document, pageIndex, (page) => {
        library.FORM_OnAfterLoadPage(page, form);
        library.FORM_OnBeforeClosePage(page, form);
        library.FPDFPage_Flatten(page, FLAT_NORMALDISPLAY);
      });
    }
  } finally {
    library.PDFiumExt_ExitFormFillEnvironment(form);
    library.PDFiumExt_CloseFormFillInfo(formInfo);
  }
}

export function saveDocument({ library, handle }: PdfiumDocument): Uint8Array {
  const writer = library.PDFiumExt_OpenFileWriter();
  try {
    if (!library.PDFiumExt_SaveAsCopy(handle, writer)) throw new Error('FPDF_SaveAsCopy failed');
    const byteCount = library.PDFiumExt_GetFileWriterSize(writer);
    return withMemory(library, byteCount, (pointer) => {
      library.PDFiumExt_GetFileWriterData(writer, pointer, byteCount);
      return library.pdfium.HEAPU8.slice(pointer, pointer + byteCount);
    });
  } finally {
    library.PDFiumExt_CloseFileWriter(writer);
  }
}
