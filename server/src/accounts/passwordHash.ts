import { hash, verify } from '@node-rs/argon2';

/** 19 MiB and two passes. The library's default algorithm is Argon2id. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Both functions normalize, because keyboards differ in how they encode accented letters.

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'), ARGON2_OPTIONS);
}

/** A null `passwordHash` never matches, but takes as long, so timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFC'));
}
