import { createRecordingPushSender } from '@drawerful/dev/src/recordingPushSender';
import { createOwnerWithItem } from '@drawerful/test/helpers/reminders';
import { startTestServer } from '@drawerful/test/helpers/server';
import { eq, isNotNull } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addDays } from '../review/calendarDates';
import { reviewItems } from '../review/tables';
import { createDueReminders } from './createReminders';
import { deliverReminder } from './deliverReminder';
import { reminders } from './tables';

const STEP_MS = 30 * 60_000;
/** The UTC dates of the clock changes in `SCHEDULES`. */
const CLOCK_CHANGE_DATES = [
  '2030-03-10',
  '2030-03-31',
  '2030-04-06',
  '2030-10-05',
  '2030-10-27',
  '2030-11-03',
];
const SIMULATION_TIMEOUT_MS = 180_000;
/** `skippedOn` is the date on which a clock change skips the whole of `reminderHour`. */
const SCHEDULES = [
  { timeZone: 'America/Los_Angeles', reminderHour: 2, skippedOn: '2030-03-10' },
  // Repeated on November 3.
  { timeZone: 'America/Los_Angeles', reminderHour: 1 },
  // Repeated on October 27.
  { timeZone: 'Europe/London', reminderHour: 1, skippedOn: '2030-03-31' },
  { timeZone: 'Asia/Kolkata', reminderHour: 7 },
  // The first half is skipped on October 6.
  { timeZone: 'Australia/Lord_Howe', reminderHour: 2 },
  // The second half is repeated on April 7.
  { timeZone: 'Australia/Lord_Howe', reminderHour: 1 },
  { timeZone: 'Pacific/Kiritimati', reminderHour: 0 },
];
/** Each member's item counts on every day of 2030 but the 12th to the 25th of each month. */
const DATES_WITH_ITEMS = Array.from({ length: 365 }, (_, index) =>
  addDays('2030-01-01', index),
).filter((date) => date.slice(-2) < '12' || date.slice(-2) > '25');

let server;
const members = [];

/** Returns a function that formats an instant as "YYYY-MM-DD HH" in `timeZone`. */
function createHourFormatter(timeZone) {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (instant) => format.format(instant).slice(0, 'YYYY-MM-DD HH'.length);
}

/** Selects every step on the day of a clock change, and otherwise one step per reminder hour. */
function shouldRunCheck(now) {
  if (CLOCK_CHANGE_DATES.some((date) => now.toISOString().startsWith(date))) return true;
  if (now.getUTCMinutes() !== 30) return false;
  return members.some((member) => Number(member.formatHour(now).slice(-2)) === member.reminderHour);
}

/** Snoozes the member's item until the first date with items that is not before `now`. */
async function updateItem(member, now) {
  const today = member.formatHour(now).slice(0, 'YYYY-MM-DD'.length);
  const remindOn = DATES_WITH_ITEMS.find((date) => date >= today) ?? '2032-01-01';
  if (remindOn === today || remindOn === member.item.remindOn) return;
  [member.item] = await server.dependencies.database
    .update(reviewItems)
    .set({ remindOn })
    .where(eq(reviewItems.id, member.item.id))
    .returning();
}

/** Runs a check, delivers without the job queue, and returns the messages sent. */
async function sendDueReminders(now) {
  const { database } = server.dependencies;
  const pushSender = createRecordingPushSender({ send: async () => {} }, () => {});
  const dependencies = { ...server.dependencies, pushSender, clock: { now: () => now } };
  await createDueReminders(database, now);
  const keys = await database.select().from(reminders).where(isNotNull(reminders.nextAttemptAt));
  await Promise.all(keys.map((key) => deliverReminder(dependencies, key)));
  return pushSender.messages;
}

beforeAll(async () => {
  const startMs = Date.parse('2029-12-30T00:30Z');
  const endMs = Date.parse('2031-01-02T00:30Z');
  server = await startTestServer();
  server.clock.setTime(new Date(startMs));
  for (const schedule of SCHEDULES) {
    const { memberId, item } = await createOwnerWithItem(server, schedule);
    const formatHour = createHourFormatter(schedule.timeZone);
    members.push({ ...schedule, memberId, item, formatHour, deliveryHours: [] });
  }

  for (let timeMs = startMs; timeMs < endMs; timeMs += STEP_MS) {
    const now = new Date(timeMs);
    if (!shouldRunCheck(now)) continue;
    for (const member of members) await updateItem(member, now);
    for (const message of await sendDueReminders(now)) {
      const member = members.find(({ memberId }) => memberId === message.memberId);
      member.deliveryHours.push(member.formatHour(now));
    }
  }
}, SIMULATION_TIMEOUT_MS);
afterAll(() => server.close());

test.each(SCHEDULES)(
  'hour $reminderHour in $timeZone gives one reminder on each day with items, and none on others',
  (schedule) => {
    const expectedHours = DATES_WITH_ITEMS.map((date) => {
      const hour = schedule.reminderHour + (date === schedule.skippedOn ? 1 : 0);
      return `${date} ${String(hour).padStart(2, '0')}`;
    });
    expect(members[SCHEDULES.indexOf(schedule)].deliveryHours).toEqual(expectedHours);
  },
);
