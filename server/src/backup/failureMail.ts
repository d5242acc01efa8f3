import { subHours } from 'date-fns/subHours';
import { and, eq } from 'drizzle-orm';
import { accounts } from '../accounts/tables';
import type { Dependencies } from '../dependencies';
import { defineTask, enqueueJob } from '../jobs/task';
import { members } from '../team/tables';
import { loadBackupState, updateBackupState } from './state';

const MAIL_INTERVAL_HOURS = 24;

function describeLastSuccess(lastSuccessAt: Date | null, timeZone: string): string {
  if (!lastSuccessAt) return 'There is no good backup yet, so keep your paper originals for now.';
  const date = lastSuccessAt.toLocaleDateString('en-US', { dateStyle: 'long', timeZone });
  return `The last good backup was made on ${date}. Keep the originals of anything filed since then.`;
}

export const sendBackupFailureMailTask = defineTask<{ memberId: string }>({
  name: 'send_backup_failure_mail',
  async run({ database, mailer, settings }, { memberId }) {
    const { lastSuccessAt, lastFailureAt } = await loadBackupState(database);
    const [owner] = await database
      .select({ email: accounts.email, timeZone: accounts.timeZone })
      .from(members)
      .innerJoin(accounts, eq(accounts.id, members.id))
      .where(and(eq(members.id, memberId), eq(members.role, 'owner')));
    if (!owner || !lastFailureAt) return;
    await mailer.sendMail({
      to: owner.email,
      subject: 'Your Drawerful backup failed',
      heading: 'The latest backup failed',
      paragraphs: [
        describeLastSuccess(lastSuccessAt, owner.timeZone),
        "Please tell whoever looks after your Drawerful server. The server's log has the reason.",
      ],
      action: { label: 'See backup status', url: `${settings.publicUrl}/app/account` },
      footnote: 'Drawerful tries again every hour, and writes to owners once a day until it works.',
    });
  },
});

/** Records a failure and enqueues a mail to each owner, at most once in `MAIL_INTERVAL_HOURS`. */
export function recordBackupFailure({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    await updateBackupState(transaction, { lastFailureAt: now });
    const { lastNotifiedAt } = await loadBackupState(transaction);
    if (lastNotifiedAt && lastNotifiedAt > subHours(now, MAIL_INTERVAL_HOURS)) return;

    await updateBackupState(transaction, { lastNotifiedAt: now });
    const owners = await transaction
      .select({ memberId: members.id })
      .from(members)
      .where(eq(members.role, 'owner'));
    for (const owner of owners) await enqueueJob(transaction, sendBackupFailureMailTask, owner);
  });
}
