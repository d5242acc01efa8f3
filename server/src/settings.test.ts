import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const requiredVariables = {
  DATABASE_URL: 'postgresql:///drawerful?host=/var/run/postgresql',
  ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  PUBLIC_URL: 'https://papers.example.com',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Drawerful <papers@example.com>',
};

function parseWithOverrides(overrides) {
  return parseSettings({ ...requiredVariables, ...overrides });
}

test('the optional settings have defaults', () => {
  expect(parseSettings(requiredVariables)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    dataDirectory: path.resolve('data'),
    backupDirectory: path.resolve('backups'),
    trustProxy: 0,
  });
});

test.each(Object.keys(requiredVariables))('a missing %s is named in one line', (name) => {
  expect(() => parseWithOverrides({ [name]: undefined })).toThrow(
    new RegExp(`^${name} is not set\\. It must be .+$`),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/drawerful'],
  ['ENCRYPTION_KEY', Buffer.alloc(16).toString('base64')],
  ['ENCRYPTION_KEY', 'not base64'],
  ['PUBLIC_URL', 'papers.example.com'],
  ['PUBLIC_URL', 'https://example.com/papers'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'Drawerful'],
  ['HOST', 'http://localhost'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'sometimes'],
  ['LOG_LEVEL', 'verbose'],
  ['OCR_LANGUAGES', 'eng,klingon'],
  ['AI_BASE_URL', 'https://ai.example.com/v1?version=1'],
  ['AI_BASE_URL', 'https://user:secret@ai.example.com/v1'],
  ['APPLE_TEAM_ID', 'A1B2C3D4E5.com.drawerful.app'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD:EF'],
])('%s=%s is named as invalid', (name, value) => {
  expect(() => parseWithOverrides({ [name]: value })).toThrow(new RegExp(`^${name} is invalid`));
});

test('the error omits the invalid value', () => {
  expect(() => parseWithOverrides({ SMTP_URL: 'imap://user:secret@mail.example.com' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});

test('a blank variable counts as unset', () => {
  expect(parseWithOverrides({ PORT: ' ' }).port).toBe(3000);
});

test('PUBLIC_URL loses its trailing slash', () => {
  const settings = parseWithOverrides({ PUBLIC_URL: 'https://papers.example.com/' });
  expect(settings.publicUrl).toBe('https://papers.example.com');
});

test.each([
  ['false', 0],
  ['true', 1],
  ['2', 2],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s parses to %j', (value, expected) => {
  expect(parseWithOverrides({ TRUST_PROXY: value }).trustProxy).toEqual(expected);
});

test('AI_BASE_URL requires AI_MODEL', () => {
  expect(() => parseWithOverrides({ AI_BASE_URL: 'https://ai.example.com/v1' })).toThrow(
    /^AI_MODEL is not set/,
  );
});

test('a key and a model select no AI service without AI_BASE_URL', () => {
  expect(parseWithOverrides({ AI_API_KEY: 'key', AI_MODEL: 'model' }).aiService).toBeNull();
});
