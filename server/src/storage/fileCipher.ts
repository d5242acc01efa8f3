import { PassThrough, pipeline, Readable } from 'node:stream';
import { buildDecrypt } from '@aws-crypto/decrypt-node';
import { buildEncrypt } from '@aws-crypto/encrypt-node';
import { RawAesKeyringNode, RawAesWrappingSuiteIdentifier } from '@aws-crypto/raw-aes-keyring-node';
import type { BusinessKeys } from './keyStore';

/** AES-256-GCM with key commitment. The default suite adds a signature and is five times slower. */
const SUITE_ID = 0x0478;
/** Each frame costs a cipher set-up and a turn of the event loop. A file records its frame size. */
const FRAME_BYTES = 256 * 1024;

type FileKeys = Pick<BusinessKeys, 'version' | 'fileKey'>;

const { encryptStream } = buildEncrypt();
const { decryptUnsignedMessageStream } = buildDecrypt();

/** The stored bytes were altered or truncated. */
export class DamagedFileError extends Error {
  constructor(objectKey: string, cause: unknown) {
    super(`Decryption failed for the object with key=${objectKey}`, { cause });
  }
}

/** The key name is authenticated in the header, so a file decrypts only under its `objectKey`. */
function createKeyring(keys: FileKeys, objectKey: string): RawAesKeyringNode {
  return new RawAesKeyringNode({
    keyNamespace: 'drawerful',
    keyName: `${objectKey}:v${keys.version}:`,
    // The keyring zeroes the array that it is given.
    unencryptedMasterKey: new Uint8Array(keys.fileKey),
    wrappingSuite: RawAesWrappingSuiteIdentifier.AES256_GCM_IV12_TAG16_NO_PADDING,
  });
}

/** `pipeline` destroys its last stream with any error, so that stream's consumer receives it. */
function ignorePipelineResult(): void {}

/** Yields `plaintext` in the AWS Encryption SDK message format. Reads nothing until iterated. */
export async function* encryptFile(
  keys: FileKeys,
  objectKey: string,
  plaintext: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const cipher = encryptStream(createKeyring(keys, objectKey), {
    suiteId: SUITE_ID,
    frameLength: FRAME_BYTES,
  });
  const input = Readable.from(plaintext);
  const output = new PassThrough();
  // Not `pipeline`, which destroys every stream on failure: destroying the SDK's encrypt stream
  // raises an uncaught exception. An abandoned one is garbage-collected.
  input.on('error', (error) => output.destroy(error));
  cipher.on('error', (error) => output.destroy(error));
  try {
    yield* input.pipe(cipher).pipe(output);
  } finally {
    input.destroy();
  }
}

/** The stream fails with `DamagedFileError`, or with the error of `encrypted` if that fails. */
export function decryptFile(keys: FileKeys, objectKey: string, encrypted: Readable): Readable {
  const decipher = decryptUnsignedMessageStream(createKeyring(keys, objectKey));
  const output = new PassThrough();
  // Registered before `pipeline`, which would pass on the first error without its origin.
  encrypted.once('error', (error) => output.destroy(error));
  decipher.once('error', (cause) => output.destroy(new DamagedFileError(objectKey, cause)));
  return pipeline(encrypted, decipher, output, ignorePipelineResult);
}
