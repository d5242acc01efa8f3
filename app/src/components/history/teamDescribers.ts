import type { AuditEvent, MemberAccess } from '@drawerful/contract';
import type { EventDescribers } from './eventDescription';
import { getMemberName } from './eventNames';

interface AccessField {
  name: keyof MemberAccess;
  label: string;
  formatValue(value: unknown, event: AuditEvent): string;
}

function formatAllowedIds(ids: unknown, { namesById }: AuditEvent): string {
  if (!Array.isArray(ids)) return 'all';
  if (ids.length === 0) return 'none';
  return ids.map((id) => namesById[id] ?? "some you can't see").join(', ');
}

const ACCESS_FIELDS: AccessField[] = [
  { name: 'role', label: 'Role', formatValue: (role) => (role === 'owner' ? 'Owner' : 'Member') },
  { name: 'allowedDrawerIds', label: 'Drawers', formatValue: formatAllowedIds },
  { name: 'allowedFolderIds', label: 'Folders', formatValue: formatAllowedIds },
  {
    name: 'sensitiveAccess',
    label: 'Sensitive papers',
    formatValue: (isOn) => (isOn ? 'on' : 'off'),
  },
];

function describeAccessChanges(event: AuditEvent): string[] {
  const { before, after } = event;
  return ACCESS_FIELDS.filter(({ name }) => after?.[name] !== undefined).map(
    ({ name, label, formatValue }) =>
      `${label}: ${formatValue(after?.[name], event)} (was ${formatValue(before?.[name], event)})`,
  );
}

function describeScope(event: AuditEvent): string {
  const { allowedDrawerIds, allowedFolderIds } = event.after ?? {};
  if (Array.isArray(allowedDrawerIds) && allowedDrawerIds.length === 0) return 'Send in only';
  if (allowedFolderIds) return `Folders: ${formatAllowedIds(allowedFolderIds, event)}`;
  if (allowedDrawerIds) return `Drawers: ${formatAllowedIds(allowedDrawerIds, event)}`;
  return 'Whole cabinet';
}

function describeInitialAccess(event: AuditEvent): string[] {
  if (event.after?.role === 'owner') return [];
  return [describeScope(event), `Sensitive papers: ${event.after?.sensitiveAccess ? 'on' : 'off'}`];
}

function formatRole({ after }: AuditEvent): string {
  return after?.role === 'owner' ? 'an owner' : 'a member';
}

export const TEAM_DESCRIBERS = {
  create_business: ({ after }) => ({
    icon: 'domain',
    tone: 'primary',
    phrase: `created the business “${after?.name}”`,
  }),
  invite_member: (event) => ({
    icon: 'email',
    tone: 'info',
    phrase: `invited ${event.after?.email} as ${formatRole(event)}`,
    details: describeInitialAccess(event),
  }),
  revoke_invite: ({ before }) => ({
    icon: 'close-circle',
    tone: 'error',
    phrase: `revoked the invite for ${before?.email}`,
  }),
  join_business: (event) => ({
    icon: 'account-plus',
    tone: 'success',
    phrase: `joined as ${formatRole(event)}`,
    details: describeInitialAccess(event),
  }),
  change_member: (event) => ({
    icon: 'key',
    tone: 'purple',
    phrase: `changed access for ${getMemberName(event, event.subjectId)}`,
    details: describeAccessChanges(event),
  }),
  remove_member: (event) => ({
    icon: 'account-remove',
    tone: 'error',
    phrase: `removed ${getMemberName(event, event.subjectId)} from the team`,
  }),
  leave_business: ({ after }) => ({
    icon: 'logout',
    tone: 'neutral',
    phrase: after?.accountDeleted ? 'left and deleted their account' : 'left the business',
  }),
} satisfies Partial<EventDescribers>;
