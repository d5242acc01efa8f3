export const DATE_FIELDS = [
  { name: 'paperDate', label: 'Paper date' },
  { name: 'dueDate', label: 'Due date' },
  { name: 'expiryDate', label: 'Expiry date' },
] as const;
