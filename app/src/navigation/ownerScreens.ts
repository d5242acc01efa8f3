/** The owners' screens that Account and the sidebar link to. */
export const OWNER_SCREENS = [
  {
    name: 'Team',
    description: 'Invite people and choose what they see',
    icon: 'account-group',
    tone: 'primary',
  },
  { name: 'Activity', description: 'Who did what, and when', icon: 'history', tone: 'info' },
  { name: 'Trash', description: 'Restore deleted papers', icon: 'delete', tone: 'warning' },
] as const;
