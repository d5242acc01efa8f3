interface ShortcutGroup {
  title: string;
  shortcuts: { description: string; keys: string[] }[];
}

export const SHORTCUT_GROUPS: ShortcutGroup[] = [
  {
    title: 'Anywhere',
    shortcuts: [
      { description: 'Search', keys: ['/'] },
      { description: 'Show this list', keys: ['?'] },
      { description: 'Previous or next choice or tab', keys: ['←', '→'] },
      { description: 'Choose it', keys: ['Space'] },
      { description: 'Close', keys: ['Esc'] },
    ],
  },
  {
    title: 'In a list of papers',
    shortcuts: [
      { description: 'Previous or next paper', keys: ['↑', '↓'] },
      { description: 'Previous or next page', keys: ['←', '→'] },
    ],
  },
  {
    title: 'Sorting the basket',
    shortcuts: [
      { description: 'File and open the next', keys: ['Enter'] },
      { description: 'Skip', keys: ['Shift + Enter'] },
      { description: 'Choose a folder', keys: ['↑', '↓'] },
      { description: 'Turn the page', keys: ['Page Up', 'Page Down'] },
    ],
  },
];
