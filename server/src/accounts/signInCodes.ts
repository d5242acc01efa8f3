import { createHmac, hkdfSync, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@drawerful/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import type { MailMessage } from '../mail/mailer';
import { signInCodes } from './tables';

const MAX_ATTEMPTS = 5;

/** Keyed, because a plain hash of a short code can be reversed by enumeration. */
function hashCode(encryptionKey: Buffer, email: string, code: string): Buffer {
  const key = Buffer.from(hkdfSync('sha256', encryptionKey, '', 'drawerful sign-in code', 32));
  return createHmac('sha256', key).update(`${email} ${code}`).digest();
}

function buildSignInMail(publicUrl: string, email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Drawerful sign-in code',
    heading: 'Sign in to Drawerful',
    paragraphs: [
      `Type this code in the app, or use the link below. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    ],
    code,
    action: {
      label: 'Sign in',
      url: `${publicUrl}/app/email-link?${new URLSearchParams({ email, code })}`,
    },
    footnote: "If you didn't ask to sign in, you can ignore this e-mail. Never share this code.",
  };
}

/** Mails a code that replaces any earlier one. It never reads `accounts`, so it reveals none. */
export async function sendSignInCode(
  { database, settings, clock, mailer, logger }: Dependencies,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    codeHash: hashCode(settings.encryptionKey, email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  try {
    await mailer.sendMail(buildSignInMail(settings.publicUrl, email, code));
  } catch (err) {
    logger.error({ err }, 'Sign-in mail was not accepted by SMTP_URL');
    throw new ApiError('service_unavailable', {
      message: "We couldn't send the e-mail. Check the address, or try again in a few minutes.",
    });
  }
}

/** Uses one attempt, and deletes the stored code if `typedCode` matches. Returns whether it did. */
export async function redeemSignInCode(
  { database, settings, clock }: Dependencies,
  email: string,
  typedCode: string,
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.email, email);
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPTS),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    );
  if (attempt.rowCount === 0) {
    return false;
  }
  const digits = typedCode.normalize('NFKC').replace(/\D/g, '');
  const codeHash = hashCode(settings.encryptionKey, email, digits);
  const deletion = await database
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, codeHash)));
  return deletion.rowCount === 1;
}
