import { and, eq } from 'drizzle-orm';
import { accounts } from '../accounts/tables';
import type { Dependencies } from '../dependencies';
import { members } from '../team/tables';
import type { PushSender } from './pushSender';
import { storePushToken } from './pushTokens';

/** Delivers by mail, to members whose `reminderMail` is on. Stored tokens receive nothing. */
export function createSmtpPushSender({
  settings,
  database,
  clock,
  mailer,
}: Pick<Dependencies, 'settings' | 'database' | 'clock' | 'mailer'>): PushSender {
  return {
    register(memberId, token) {
      return storePushToken(database, { memberId, token, registeredAt: clock.now() });
    },

    async send(memberId, title, body, idempotencyKey) {
      const [recipient] = await database
        .select({ email: accounts.email })
        .from(members)
        .innerJoin(accounts, eq(accounts.id, members.id))
        .where(and(eq(members.id, memberId), eq(accounts.reminderMail, true)));
      if (!recipient) return;

      const { publicUrl } = settings;
      await mailer.sendMail({
        to: recipient.email,
        messageId: `<${idempotencyKey}@${new URL(publicUrl).hostname}>`,
        subject: body,
        heading: title,
        paragraphs: [body],
        action: { label: 'Open the Review Basket', url: `${publicUrl}/app/review` },
        footnote: 'To change the time of this reminder or turn it off, open Account in Drawerful.',
      });
    },
  };
}
