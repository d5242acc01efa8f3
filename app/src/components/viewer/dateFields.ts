export const DATE_FIELDS = [
  { name: 'paperDate', label: 'Paper date', direction: 'past' },
  { name: 'dueDate', label: 'Due date', direction: 'future' },
  { name: 'expiryDate', label: 'Expiry date', direction: 'future' },
] as const;
