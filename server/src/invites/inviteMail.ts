import assert from 'node:assert';
import { buildInviteLink, type Invite, INVITE_LIFETIME_DAYS } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { businesses } from '../cabinet/tables';
import type { Dependencies } from '../dependencies';

/** Returns whether the SMTP server accepted the message. */
export async function sendInviteMail(
  { database, settings, mailer, logger }: Dependencies,
  inviter: Actor,
  { email, code }: Pick<Invite, 'email' | 'code'>,
): Promise<boolean> {
  const [business] = await database
    .select()
    .from(businesses)
    .where(eq(businesses.id, inviter.businessId));
  assert(business, `No business has id=${inviter.businessId}`);
  try {
    await mailer.sendMail({
      to: email,
      subject: `${inviter.displayName} invited you to ${business.name} on Drawerful`,
      heading: `Join ${business.name}`,
      paragraphs: [
        `${inviter.displayName} (${inviter.email}) invited you to the team's filing cabinet.`,
        `Use the link below, or type this code in the app. It works once, for ${INVITE_LIFETIME_DAYS} days, and only with an account for ${email}.`,
      ],
      code,
      action: { label: 'Join the team', url: buildInviteLink(settings.publicUrl, code) },
      footnote: "If you weren't expecting this invite, you can ignore this e-mail.",
    });
    return true;
  } catch (err) {
    logger.warn({ err }, 'Invite mail was not accepted by SMTP_URL');
    return false;
  }
}
