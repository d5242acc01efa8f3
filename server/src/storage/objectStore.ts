import type { Readable } from 'node:stream';

const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*$/;

/** Stores opaque bytes under slash-separated keys that the server generates. */
export interface ObjectStore {
  /** Resolves once the whole object is durable. If `content` fails, nothing is stored. */
  putObject(key: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  /** Rejects with `ObjectNotFoundError` if `key` does not exist. */
  getObject(key: string): Promise<Readable>;
  /** Succeeds if `key` does not exist. */
  deleteObject(key: string): Promise<void>;
  /** Deletes the partial data of writes that a crash interrupted more than `minAgeMs` ago. */
  deleteInterruptedWrites(minAgeMs: number): Promise<void>;
}

export class ObjectNotFoundError extends Error {
  constructor(key: string) {
    super(`No object exists with key=${key}`);
  }
}

/** The store could not be reached or refused the request. The object itself may be intact. */
export class StoreUnavailableError extends Error {}

export function isValidObjectKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

export function validateObjectKey(key: string): void {
  if (!isValidObjectKey(key)) throw new Error(`Invalid object key=${key}`);
}
