import type { AuditBusiness } from './business';

/** The accessible names of the controls to activate, in order. */
export type ControlNames = [string | RegExp, ...(string | RegExp)[]];

interface AuditedScreen {
  name: string;
  /** Defaults to the owner. */
  account?: 'signedOut' | 'withoutBusiness' | 'member' | 'sendInOnlyMember';
  getPath(business: AuditBusiness): string;
  /** A text that is shown once the screen's data has loaded. */
  loadedText: string | RegExp;
  /** Each entry opens a sheet or dialog, which is audited and then closed. */
  modals?: ControlNames[];
  phoneModals?: ControlNames[];
  desktopModals?: ControlNames[];
  /** Each entry continues from the one before it, and its result is audited. */
  states?: ControlNames[];
}

const ENTRY_SCREENS: AuditedScreen[] = [
  {
    name: 'Sign in',
    account: 'signedOut',
    getPath: () => 'sign-in',
    loadedText: 'Forgot password?',
    states: [['Sign in'], ['Forgot password?']],
  },
  { name: 'Sign up', account: 'signedOut', getPath: () => 'sign-up', loadedText: 'Your name' },
  {
    name: 'Finish signing in',
    account: 'signedOut',
    getPath: () => 'email-link?email=maya%40example.com&code=ABCD2345',
    loadedText: 'Finish signing in',
  },
  {
    name: 'Join, signed out',
    account: 'signedOut',
    getPath: ({ invite }) => `join?code=${invite.code}`,
    loadedText: 'Create an account',
  },
  {
    name: 'Create Business',
    account: 'withoutBusiness',
    getPath: () => 'create-business',
    loadedText: 'Business name',
    states: [['I have an invite code']],
  },
  {
    name: "Another account's link",
    getPath: () => 'email-link?email=other%40example.com&code=ABCD2345',
    loadedText: 'Switch to another account?',
  },
  { name: 'Join, as a member', getPath: () => 'join', loadedText: 'Join a team' },
];

const CABINET_SCREENS: AuditedScreen[] = [
  {
    name: 'Cabinet',
    getPath: () => 'cabinet',
    loadedText: 'Add drawer',
    modals: [['Add drawer'], [/^More actions for Depot/]],
  },
  {
    name: 'Cabinet, for Send in only',
    account: 'sendInOnlyMember',
    getPath: () => 'cabinet',
    loadedText: 'Tap Scan to send in a paper',
  },
  {
    name: 'Drawer',
    getPath: ({ drawer }) => `drawers/${drawer.id}`,
    loadedText: 'Add folder',
    modals: [
      [/^Lock/],
      [/^More actions for Suppliers/, /^Who can see/],
      [/^More actions for Unused/, /^Delete folder/],
      [/^More actions for Unused/, /sensitive/],
    ],
  },
  {
    name: 'Folder',
    getPath: ({ folder }) => `folders/${folder.id}`,
    loadedText: /^Invoice/,
    states: [['Cards'], ['Thumbnails'], [/^Order: /]],
  },
  { name: 'Filing Basket', getPath: () => 'basket', loadedText: /^Letter/ },
  {
    name: 'Export',
    getPath: () => 'export',
    loadedText: 'Export ZIP',
    modals: [[/^What to export/]],
    states: [['Choose dates']],
  },
  {
    name: 'Search',
    getPath: () => 'search?q=invoice',
    loadedText: /^Invoice/,
    modals: [[/^Folder: /], [/^Type: /], [/^Date: /]],
  },
  {
    name: 'Search, with no result',
    getPath: () => 'search?q=zeppelin',
    loadedText: 'Nothing found',
  },
];

const DOCUMENT_SCREENS: AuditedScreen[] = [
  {
    name: 'Document Viewer',
    getPath: ({ bill }) => `documents/${bill.id}`,
    loadedText: 'Rename',
    modals: [['Rename'], ['Move'], ['Add page'], [/^Go to page/], ['Assign for review']],
    phoneModals: [[/^Due/], [/^Remind whom/]],
    states: [['Move', /^AP/]],
  },
  {
    name: 'Document Viewer, beside a list',
    getPath: ({ folder, bill }) => `folders/${folder.id}?documentId=${bill.id}`,
    loadedText: /^Invoice/,
    desktopModals: [['Details']],
  },
  {
    name: 'Basket entry',
    getPath: ({ basketEntry }) => `documents/${basketEntry.id}`,
    loadedText: 'Delete paper',
    modals: [[/^Folder: /], ['Release']],
  },
  {
    name: 'Password-protected PDF',
    getPath: ({ protectedDocument }) => `documents/${protectedDocument.id}`,
    loadedText: 'Download PDF',
  },
  {
    name: 'Edit pages',
    getPath: ({ bill }) => `documents/${bill.id}/pages`,
    loadedText: 'Edit pages',
    states: [[/^Page 3/, 'Remove'], [/^Page 2/, 'Split here'], ['Save']],
  },
  { name: 'Sort', getPath: () => 'basket/sort', loadedText: 'Skip', states: [[/^Skip/]] },
  { name: 'History', getPath: ({ bill }) => `documents/${bill.id}/history`, loadedText: /Rosa/ },
];

const REVIEW_SCREENS: AuditedScreen[] = [
  {
    name: 'Review Basket',
    account: 'member',
    getPath: () => 'review',
    loadedText: /^Invoice/,
    modals: [[/^Pass to/], [/^Snooze/], [/^Add a note/]],
  },
  {
    name: 'Coming up',
    getPath: () => 'review?view=comingUp',
    loadedText: /^Invoice/,
    states: [['Calendar']],
  },
  {
    name: "The team's items",
    getPath: () => 'review?view=team',
    loadedText: /^Invoice/,
    modals: [[/^Reassign/]],
  },
];

const SETTINGS_SCREENS: AuditedScreen[] = [
  {
    name: 'Account',
    getPath: () => 'account',
    loadedText: 'Reminder time',
    modals: [
      [/^Name/],
      [/^Password/],
      [/^Leave the business/],
      [/^AI Suggestions/],
      [/^Reminder time/],
      [/^Time zone/],
      [/^Delete account/],
    ],
    desktopModals: [[/^Keyboard shortcuts/]],
  },
  {
    name: 'Account, for a member',
    account: 'member',
    getPath: () => 'account',
    loadedText: 'Reminder time',
    modals: [[/^Leave the business/], [/^Delete account/]],
  },
  { name: 'Signed-in devices', getPath: () => 'account/devices', loadedText: /This device/ },
  {
    name: 'Team',
    getPath: () => 'team',
    loadedText: /^invitee/,
    modals: [[/^invitee/]],
    states: [[/^invitee/, 'Revoke invite']],
  },
  {
    name: 'Team member',
    getPath: ({ member }) => `team/members/${member.memberId}`,
    loadedText: 'What they can see',
    modals: [['Remove from team']],
    states: [[/^Chosen folders/], ['Back']],
  },
  {
    name: 'Invite',
    getPath: () => 'invite',
    loadedText: 'What they can see',
    states: [['Send invite']],
  },
  { name: 'Activity', getPath: () => 'activity', loadedText: /Draft/, modals: [[/^Person: /]] },
  { name: 'Trash', getPath: () => 'trash', loadedText: /^Draft/ },
];

export const AUDITED_SCREENS = [
  ...ENTRY_SCREENS,
  ...CABINET_SCREENS,
  ...DOCUMENT_SCREENS,
  ...REVIEW_SCREENS,
  ...SETTINGS_SCREENS,
];
