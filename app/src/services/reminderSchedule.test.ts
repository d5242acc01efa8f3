import { expect, it } from 'vitest';
import { buildReminderSchedule } from './reminderSchedule';

it('schedules only the days that have items, each with its count', () => {
  const days = [
    { date: '2027-03-01', itemCount: 0 },
    { date: '2027-03-02', itemCount: 1 },
    { date: '2027-03-03', itemCount: 2 },
  ];
  expect(buildReminderSchedule({ days }, { reminderHour: 8, timeZone: 'UTC' })).toMatchObject([
    { id: 'reminder-2027-03-02', body: 'You have 1 paper to review.' },
    { id: 'reminder-2027-03-03', body: 'You have 2 papers to review.' },
  ]);
});

it.each([
  ['2027-03-13', 8, 'America/Los_Angeles', '2027-03-13T16:00Z'],
  ['2027-03-14', 8, 'America/Los_Angeles', '2027-03-14T15:00Z'],
  ['2027-03-14', 2, 'America/Los_Angeles', '2027-03-14T10:00Z'],
  ['2027-10-31', 1, 'Europe/London', '2027-10-31T00:00Z'],
  ['2027-10-03', 2, 'Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['2027-03-14', 0, 'UTC', '2027-03-14T00:00Z'],
  ['2027-03-14', 8, 'Asia/Kolkata', '2027-03-14T02:30Z'],
  ['2027-03-14', 8, 'Pacific/Kiritimati', '2027-03-13T18:00Z'],
])('schedules %s at hour %i in %s for %s', (date, reminderHour, timeZone, expectedInstant) => {
  const forecast = { days: [{ date, itemCount: 1 }] };
  expect(buildReminderSchedule(forecast, { reminderHour, timeZone })).toMatchObject([
    { timestamp: Date.parse(expectedInstant) },
  ]);
});
