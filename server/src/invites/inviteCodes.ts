import { createHmac, hkdfSync, randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@drawerful/contract';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Keyed, because a plain hash of a short code can be reversed by enumeration. */
export function hashInviteCode(encryptionKey: Buffer, code: string): Buffer {
  const key = Buffer.from(hkdfSync('sha256', encryptionKey, '', 'drawerful invite code', 32));
  return createHmac('sha256', key).update(code).digest();
}
