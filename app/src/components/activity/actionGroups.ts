import type { AuditAction } from '@drawerful/contract';
import type { FilterOption } from '../filters/OptionFilter';

/** The options of the action filter. Each audit action is in exactly one group. */
export const ACTION_GROUPS: FilterOption<AuditAction[]>[] = [
  { label: 'Added', icon: 'file-plus', value: ['create', 'add_page', 'finish_upload'] },
  { label: 'Viewed', icon: 'eye', value: ['view'] },
  { label: 'Shared or downloaded', icon: 'share-variant', value: ['share'] },
  { label: 'Sent for AI suggestions', icon: 'creation', value: ['send_page_to_ai'] },
  { label: 'Names and dates', icon: 'pencil', value: ['rename', 'change_dates'] },
  {
    label: 'Pages edited, split or merged',
    icon: 'call-split',
    value: ['edit_pages', 'split', 'create_from_split', 'merge', 'merge_into'],
  },
  { label: 'Filed or moved', icon: 'folder-move', value: ['move'] },
  {
    label: 'Reviews, bills and renewals',
    icon: 'clipboard-check',
    value: [
      'change_assignee',
      'assign_review',
      'complete_review',
      'reopen_review',
      'snooze_review',
      'reassign_review',
    ],
  },
  { label: 'Deleted or restored', icon: 'delete', value: ['delete', 'restore'] },
  {
    label: 'Locks and sensitive papers',
    icon: 'lock',
    value: ['lock', 'unlock', 'change_sensitivity', 'change_folder_sensitivity', 'release_hold'],
  },
  {
    label: 'Drawers and folders',
    icon: 'file-cabinet',
    value: [
      'create_drawer',
      'rename_drawer',
      'delete_drawer',
      'restore_drawer',
      'create_folder',
      'rename_folder',
      'delete_folder',
      'restore_folder',
    ],
  },
  {
    label: 'Team changes',
    icon: 'account-group',
    value: [
      'create_business',
      'invite_member',
      'revoke_invite',
      'join_business',
      'change_member',
      'remove_member',
      'leave_business',
    ],
  },
];
