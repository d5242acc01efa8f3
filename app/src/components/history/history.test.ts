import { describe, expect, test } from 'vitest';
import { describeEvent } from './describeEvent';
import { buildHistoryEntries } from './historyEntries';

function createEvent(overrides = {}) {
  return {
    action: 'view',
    actorId: 'dana',
    at: '2027-01-08T18:00:00Z',
    namesById: {},
    ...overrides,
  };
}

function getEventCounts(events, timeZone = 'UTC') {
  return buildHistoryEntries(events, timeZone).map((entry) => entry.eventCount);
}

describe('buildHistoryEntries', () => {
  test('folds interleaved views by person', () => {
    expect(
      getEventCounts([createEvent(), createEvent({ actorId: 'luis' }), createEvent()]),
    ).toEqual([2, 1]);
  });

  test('does not fold views across a change', () => {
    expect(
      getEventCounts([createEvent(), createEvent({ action: 'rename' }), createEvent()]),
    ).toEqual([1, 1, 1]);
  });

  test("does not fold views across midnight in the member's time zone", () => {
    const events = [createEvent(), createEvent({ at: '2027-01-08T07:00:00Z' })];
    expect(getEventCounts(events, 'America/Los_Angeles')).toEqual([1, 1]);
  });
});

describe('describeEvent', () => {
  test('does not show the id of a hidden folder', () => {
    const event = createEvent({
      action: 'move',
      before: { folderId: 'hidden' },
      after: { folderId: 'ap' },
      namesById: { ap: 'AP' },
    });
    expect(describeEvent(event).details).toEqual(['From another folder to AP']);
  });

  test('describes changed, set and removed dates', () => {
    const event = createEvent({
      action: 'change_dates',
      before: { paperDate: '2027-01-08', dueDate: null, expiryDate: '2028-03-01' },
      after: { paperDate: '2026-12-31', dueDate: '2027-02-01', expiryDate: null },
    });
    expect(describeEvent(event).details).toEqual([
      'Paper date from Jan 8, 2027 to Dec 31, 2026',
      'Due date set to Feb 1, 2027',
      'Expiry date removed (was Mar 1, 2028)',
    ]);
  });

  test('names the old and new members of a changed lock', () => {
    const event = createEvent({
      action: 'lock',
      subjectType: 'folder',
      subjectId: 'bank',
      before: { lockedTo: ['dana'] },
      after: { lockedTo: ['luis', 'dana'] },
      namesById: { bank: 'Bank', dana: 'Dana', luis: 'Luis' },
    });
    expect(describeEvent(event)).toMatchObject({
      phrase: 'changed the lock on the folder “Bank”',
      details: ['Only for Dana, Luis', 'Was locked to Dana'],
    });
  });

  test("gives the old and new values of a member's access", () => {
    const event = createEvent({
      action: 'change_member',
      before: { allowedFolderIds: null, sensitiveAccess: true },
      after: { allowedFolderIds: ['ap', 'hidden'], sensitiveAccess: false },
      namesById: { ap: 'AP' },
    });
    expect(describeEvent(event).details).toEqual([
      "Folders: AP, some you can't see (was all)",
      'Sensitive papers: off (was on)',
    ]);
  });
});
