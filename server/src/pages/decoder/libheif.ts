// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Other workspaces compile this file, and an ambient module cannot be imported.
/// <reference path="./libheifModule.d.ts" />
import libheif from 'libheif-js/wasm-bundle.js';
import type { Size } from './types';

// Wraps libheif's C API. Its JavaScript API cannot decode one tile at a time.

const WORD_BYTES = 4;
/** `struct heif_error`: code, subcode and message. */
const ERROR_WORD_COUNT = 3;
/** Enough for the largest output parameter, `struct heif_image_tiling`. */
const OUTPUT_WORD_COUNT = 32;
const COLORSPACE_RGB = 1;
const CHROMA_BY_CHANNEL_COUNT = { 3: 10, 4: 11 };
const APPLY_TRANSFORMATIONS = 1;
const DEFAULT_OPTIONS = 0;

/** The size is upright: libheif applies the rotation, mirroring and crop. */
export interface HeifImage extends Size {
  handle: number;
  channels: 3 | 4;
}

export interface HeifTiling {
  columnCount: number;
  rowCount: number;
  tileSize: Size;
  /** The size before any crop. */
  gridSize: Size;
  /** True if a rotation or mirroring moved the partly filled tiles to the first row or column. */
  isPaddedAtTop: boolean;
  isPaddedAtLeft: boolean;
}

/** `bytes` is a view of libheif's memory, valid only in the callback that receives it. */
export interface PixelPlane extends Size {
  bytes: Uint8Array;
  stride: number;
}

const errorPointer = libheif._malloc(ERROR_WORD_COUNT * WORD_BYTES);
const outputPointer = libheif._malloc(OUTPUT_WORD_COUNT * WORD_BYTES);

function readWord(pointer: number, wordIndex = 0): number {
  return libheif.HEAPU32[pointer / WORD_BYTES + wordIndex] ?? 0;
}

function checkLastCall(): void {
  const code = readWord(errorPointer);
  if (code !== 0) {
    throw new Error(`libheif failed with code=${code} subcode=${readWord(errorPointer, 1)}`);
  }
}

export function withPrimaryImage<Result>(
  bytes: Uint8Array,
  callback: (image: HeifImage) => Result,
): Result {
  const filePointer = libheif._malloc(bytes.length);
  const context = libheif._heif_context_alloc();
  let handle = 0;
  try {
    libheif.HEAPU8.set(bytes, filePointer);
    libheif._heif_context_read_from_memory_without_copy(
      errorPointer,
      context,
      filePointer,
      bytes.length,
      DEFAULT_OPTIONS,
    );
    checkLastCall();
    libheif._heif_context_get_primary_image_handle(errorPointer, context, outputPointer);
    checkLastCall();
    handle = readWord(outputPointer);
    return callback({
      handle,
      width: libheif._heif_image_handle_get_width(handle),
      height: libheif._heif_image_handle_get_height(handle),
      channels: libheif._heif_image_handle_has_alpha_channel(handle) ? 4 : 3,
    });
  } finally {
    if (handle) libheif._heif_image_handle_release(handle);
    libheif._heif_context_free(context);
    libheif._free(filePointer);
  }
}

export function getTiling({ handle }: HeifImage): HeifTiling {
  libheif._heif_image_handle_get_image_tiling(
    errorPointer,
    handle,
    APPLY_TRANSFORMATIONS,
    outputPointer,
  );
  checkLastCall();
  return {
    columnCount: readWord(outputPointer, 1),
    rowCount: readWord(outputPointer, 2),
    tileSize: { width: readWord(outputPointer, 3), height: readWord(outputPointer, 4) },
    gridSize: { width: readWord(outputPointer, 5), height: readWord(outputPointer, 6) },
    // The offsets' values are unusable: libheif 1.23 reports the visible part, not the padding.
    isPaddedAtTop: readWord(outputPointer, 7) > 0,
    isPaddedAtLeft: readWord(outputPointer, 8) > 0,
  };
}

/** Decodes `tile`, or the whole image if `tile` is null. */
export function withDecodedPixels(
  { handle, channels }: HeifImage,
  tile: { column: number; row: number } | null,
  callback: (plane: PixelPlane) => void,
): void {
  const chroma = CHROMA_BY_CHANNEL_COUNT[channels];
  const decodeArguments = [
    errorPointer,
    handle,
    outputPointer,
    COLORSPACE_RGB,
    chroma,
    DEFAULT_OPTIONS,
  ] as const;
  if (tile) libheif._heif_image_handle_decode_image_tile(...decodeArguments, tile.column, tile.row);
  else libheif._heif_decode_image(...decodeArguments);
  checkLastCall();

  const decodedImage = readWord(outputPointer);
  try {
    const channel = libheif.heif_channel.heif_channel_interleaved.value;
    const planePointer = libheif._heif_image_get_plane_readonly2(
      decodedImage,
      channel,
      outputPointer,
    );
    callback({
      bytes: libheif.HEAPU8.subarray(planePointer),
      stride: readWord(outputPointer),
      width: libheif._heif_image_get_width(decodedImage, channel),
      height: libheif._heif_image_get_height(decodedImage, channel),
    });
  } finally {
    libheif._heif_image_release(decodedImage);
  }
}
