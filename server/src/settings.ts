import path from 'node:path';
import * as z from 'zod';
import { isLanguageInstalled } from './reading/ocr/languageData';
import type { S3Settings } from './storage/s3Client';

const ENCRYPTION_KEY_BYTES = 32;
const SHA256_FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** "true" means one proxy. Express's own `true` would trust an address that the client sends. */
const trustProxySchema = z.union([
  z.stringbool().transform(Number),
  z.coerce.number().int().min(0),
  z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema)),
]);

/** Each description completes the sentence "It must be …". */
export const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a PostgreSQL URL, such as postgresql://user:password@localhost/drawerful'),
  ENCRYPTION_KEY: z
    .base64()
    .transform((encodedKey) => Buffer.from(encodedKey, 'base64'))
    .refine((key) => key.length === ENCRYPTION_KEY_BYTES)
    .describe('32 random bytes in base64, as printed by `openssl rand -base64 32`'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === '/')
    .describe('the origin that people open, with no path, such as https://papers.example.com'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('an SMTP URL, such as smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string()
    .regex(/^([^\s@<>]+@[^\s@<>]+|[^<>\r\n]*<[^\s@<>]+@[^\s@<>]+>)$/)
    .describe('a sender address, such as Drawerful <papers@example.com>'),
  HOST: z
    .union([z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('the host name or IP address to listen on'),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .default(3000)
    .describe('an unused port, 0 to 65535'),
  PROCESS_ROLE: z
    .enum(['all', 'api', 'worker'])
    .default('all')
    .describe('all, api (requests only) or worker (background jobs only)'),
  DATA_DIR: z.string().default('data').describe('a writable directory for encrypted files'),
  S3_BUCKET_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/^[^?#@]+$/)
    .transform((url) => url.replace(/\/+$/, ''))
    .optional()
    .describe('the URL of an existing bucket, such as https://s3.example.com/drawerful'),
  S3_ACCESS_KEY_ID: z.string().optional().describe('the id of an access key for S3_BUCKET_URL'),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe('the secret of S3_ACCESS_KEY_ID'),
  S3_REGION: z.string().default('us-east-1').describe('the region of S3_BUCKET_URL'),
  BACKUP_DIR: z.string().default('backups').describe('a writable directory for backups'),
  TRUST_PROXY: trustProxySchema
    .default(0)
    .describe('the number of reverse proxies, or their comma-separated addresses or subnets'),
  SIGN_UP: z.enum(['open', 'invited']).default('open').describe('open or invited'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
  OCR_LANGUAGES: z
    .string()
    .transform((list) => list.toLowerCase().split(/[\s,+]+/))
    .pipe(z.array(z.string().refine(isLanguageInstalled)))
    .default(['eng'])
    .describe(
      'comma-separated language codes, such as eng,spa, each with its npm package ' +
        '@tesseract.js-data/CODE installed',
    ),
  AI_BASE_URL: z
    .url({ protocol: /^https?$/ })
    // `openai` appends its path after a query string, and `fetch` rejects a URL with credentials.
    .regex(/^[^?#@]+$/)
    .optional()
    .describe('the URL before /chat/completions, such as https://ai.example.com/v1'),
  AI_API_KEY: z
    .string()
    .regex(/^[!-~]+$/)
    .optional()
    .describe("the AI service's API key, without spaces"),
  AI_MODEL: z
    .string()
    .optional()
    .describe('the name of a model at AI_BASE_URL that accepts images'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/)
    .optional()
    .describe('the 10-character id of the Apple developer team that signs the iOS app'),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.string().trim().toUpperCase().regex(SHA256_FINGERPRINT_PATTERN)))
    .default([])
    .describe("the comma-separated SHA-256 fingerprints of the Android app's signing certificates"),
});

type SettingName = keyof typeof environmentSchema.shape;

export interface AiServiceSettings {
  baseUrl: string;
  /** Null for a service without authentication. */
  apiKey: string | null;
  model: string;
}

export interface Settings {
  databaseUrl: string;
  encryptionKey: Buffer;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  processRole: 'all' | 'api' | 'worker';
  dataDirectory: string;
  /** Null stores files in `dataDirectory`. */
  s3: S3Settings | null;
  backupDirectory: string;
  /** The value of Express's `trust proxy`. */
  trustProxy: number | string[];
  signUpPolicy: 'open' | 'invited';
  logLevel: string;
  /** Tesseract language codes. */
  ocrLanguages: string[];
  /** Null disables suggestions. */
  aiService: AiServiceSettings | null;
  appleTeamId: string | null;
  androidCertificateFingerprints: string[];
}

/** A setting is missing or unusable. The one-line message names it and omits its value. */
export class SettingError extends Error {
  constructor(settingName: SettingName, problem: string) {
    const { description } = environmentSchema.shape[settingName];
    super(`${settingName} ${problem}. It must be ${description}.`);
  }
}

function buildAiServiceSettings({
  AI_BASE_URL,
  AI_API_KEY,
  AI_MODEL,
}: z.output<typeof environmentSchema>): AiServiceSettings | null {
  if (!AI_BASE_URL) return null;
  if (!AI_MODEL) throw new SettingError('AI_MODEL', 'is not set');
  return { baseUrl: AI_BASE_URL, apiKey: AI_API_KEY ?? null, model: AI_MODEL };
}

function buildS3Settings({
  S3_BUCKET_URL: bucketUrl,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
  S3_REGION: region,
}: z.output<typeof environmentSchema>): S3Settings | null {
  if (!bucketUrl && !accessKeyId && !secretAccessKey) return null;
  if (!bucketUrl) throw new SettingError('S3_BUCKET_URL', 'is not set');
  if (!accessKeyId) throw new SettingError('S3_ACCESS_KEY_ID', 'is not set');
  if (!secretAccessKey) throw new SettingError('S3_SECRET_ACCESS_KEY', 'is not set');
  return { bucketUrl, region, accessKeyId, secretAccessKey };
}

/** Validates `environment`, treating a blank variable as unset. Throws `SettingError`. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const settingName = error.issues[0]?.path[0] as SettingName;
    throw new SettingError(settingName, variables[settingName] ? 'is invalid' : 'is not set');
  }
  return {
    databaseUrl: data.DATABASE_URL,
    encryptionKey: data.ENCRYPTION_KEY,
    publicUrl: data.PUBLIC_URL.origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    host: data.HOST,
    port: data.PORT,
    processRole: data.PROCESS_ROLE,
    dataDirectory: path.resolve(data.DATA_DIR),
    s3: buildS3Settings(data),
    backupDirectory: path.resolve(data.BACKUP_DIR),
    trustProxy: data.TRUST_PROXY,
    signUpPolicy: data.SIGN_UP,
    logLevel: data.LOG_LEVEL,
    ocrLanguages: data.OCR_LANGUAGES,
    aiService: buildAiServiceSettings(data),
    appleTeamId: data.APPLE_TEAM_ID ?? null,
    androidCertificateFingerprints: data.ANDROID_CERT_FINGERPRINTS,
  };
}
