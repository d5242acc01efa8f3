import { systemClock, type Clock } from './clock';
import { createDatabase } from './db/client';
import type { Database } from './db/types';
import { createCursorCodec, type CursorCodec } from './http/cursor';
import { createLogger, type Logger } from './logger';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createDecoder, type Decoder } from './pages/decoder';
import { createPageReader, type PageReader } from './reading/pageReader';
import type { PushSender } from './reminders/pushSender';
import { createSmtpPushSender } from './reminders/smtpPushSender';
import type { Settings } from './settings';
import { createObjectStore } from './storage/createObjectStore';
import { createFileStore, type FileStore } from './storage/fileStore';
import { createKeyStore, type KeyStore } from './storage/keyStore';
import type { ObjectStore } from './storage/objectStore';

export interface Dependencies {
  settings: Settings;
  database: Database;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  keyStore: KeyStore;
  /** Holds the ciphertext of `fileStore`. */
  objectStore: ObjectStore;
  fileStore: FileStore;
  decoder: Decoder;
  pageReader: PageReader;
  cursorCodec: CursorCodec;
}

/** Creates the production adapters. None of them opens a connection until its first use. */
export function createDependencies(settings: Settings): Dependencies {
  const logger = createLogger(settings.logLevel);
  const database = createDatabase(settings.databaseUrl, logger);
  const keyStore = createKeyStore(database, settings.encryptionKey);
  const objectStore = createObjectStore(settings);
  const mailer = createSmtpMailer(settings);
  return {
    settings,
    database,
    logger,
    clock: systemClock,
    mailer,
    pushSender: createSmtpPushSender({ settings, database, clock: systemClock, mailer }),
    keyStore,
    objectStore,
    fileStore: createFileStore(objectStore, keyStore),
    decoder: createDecoder(),
    pageReader: createPageReader(settings.ocrLanguages),
    cursorCodec: createCursorCodec(settings.encryptionKey),
  };
}

export async function closeDependencies({
  decoder,
  pageReader,
  database,
}: Dependencies): Promise<void> {
  await Promise.all([decoder.close(), pageReader.close()]);
  await database.$client.end();
}
