import type { AuditEvent } from '@drawerful/contract';
import { CABINET_DESCRIBERS } from './cabinetDescribers';
import { DOCUMENT_DESCRIBERS } from './documentDescribers';
import type { EventDescribers, EventDescription } from './eventDescription';
import { LOCK_DESCRIBERS } from './lockDescribers';
import { PAGE_TOOL_DESCRIBERS } from './pageToolDescribers';
import { REVIEW_DESCRIBERS } from './reviewDescribers';
import { TEAM_DESCRIBERS } from './teamDescribers';

const DESCRIBERS: EventDescribers = {
  ...DOCUMENT_DESCRIBERS,
  ...PAGE_TOOL_DESCRIBERS,
  ...LOCK_DESCRIBERS,
  ...REVIEW_DESCRIBERS,
  ...CABINET_DESCRIBERS,
  ...TEAM_DESCRIBERS,
};

/** An installed app can be older than its server, so an unknown `event.action` is not an error. */
export function describeEvent(event: AuditEvent, documentLabel?: string): EventDescription {
  if (event.action in DESCRIBERS) return DESCRIBERS[event.action](event, documentLabel);
  return { icon: 'history', tone: 'neutral', phrase: 'made a change' };
}
