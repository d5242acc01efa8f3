import { setTimeout as sleep } from 'node:timers/promises';
import { checkReminders, deliverReminderTask } from '@drawerful/server/src/reminders/tasks';
import { sql } from 'drizzle-orm';
import { createOwner, type MemberClient, requireSuccess, uploadDocument } from './cabinet';
import type { TestServer } from './server';

const POLL_INTERVAL_MS = 10;

/** Files a document and returns a review item on it that counts for `member` from today. */
export async function addOpenItem(member: MemberClient) {
  const { id } = await uploadDocument(member, { name: 'Fuel bill', folderId: member.folderIds.AP });
  return requireSuccess(
    member.post(`/documents/${id}/review-items`, { assigneeId: member.memberId }),
  );
}

export async function createOwnerWithItem(
  server: { url: string },
  { timeZone = 'UTC', reminderHour = 8 } = {},
) {
  const owner = await createOwner(server, { timeZone });
  await requireSuccess(owner.patch('/me', { reminderHour }));
  return Object.assign(owner, { item: await addOpenItem(owner) });
}

export async function waitForDeliveryJobs({ dependencies: { database } }: TestServer) {
  const isDeliveryJob = sql`task_identifier = ${deliverReminderTask.name}`;
  while ((await database.$count(sql`graphile_worker.jobs`, isDeliveryJob)) > 0) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Sets the clock to `time`, runs that minute's check and waits for its delivery attempts. */
export async function runReminderCheck(server: TestServer, time: Date | string) {
  server.clock.setTime(time);
  await checkReminders(server.dependencies.database, new Date(time));
  await waitForDeliveryJobs(server);
}
