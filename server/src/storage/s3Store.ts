import { Readable } from 'node:stream';
import { ObjectNotFoundError, validateObjectKey, type ObjectStore } from './objectStore';
import { openS3Response, sendS3Request, throwConnectionError, type S3Settings } from './s3Client';
import { abortStaleUploads, uploadObject } from './s3Upload';

/** Reports a lost connection as `StoreUnavailableError`, which tells it from a damaged object. */
async function* readBody(response: Response): AsyncGenerator<Buffer> {
  try {
    for await (const chunk of response.body ?? []) {
      yield Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length);
    }
  } catch (error) {
    throwConnectionError(error);
  }
}

/** Stores objects in an existing bucket of an S3-compatible service. */
export function createS3Store(settings: S3Settings): ObjectStore {
  return {
    async putObject(key, content) {
      validateObjectKey(key);
      await uploadObject(settings, key, content);
    },

    async getObject(key) {
      validateObjectKey(key);
      const response = await openS3Response(settings, { method: 'GET', key });
      return Readable.from(readBody(response), { objectMode: false });
    },

    async deleteObject(key) {
      validateObjectKey(key);
      await sendS3Request(settings, { method: 'DELETE', key }).catch((error: unknown) => {
        // Amazon S3 answers 204 for a missing key, but some compatible stores answer NoSuchKey.
        if (!(error instanceof ObjectNotFoundError)) throw error;
      });
    },

    deleteInterruptedWrites: (minAgeMs) => abortStaleUploads(settings, minAgeMs),
  };
}
