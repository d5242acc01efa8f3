import type { Readable } from 'node:stream';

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
