import { expect, test } from 'vitest';
import { buildFileName } from './fileName';

test.each([
  ['Zażółć 請求書 🧾', 'Zażółć 請求書 🧾.pdf'],
  ['Rent 01/02 "final"', 'Rent 01-02 -final-.pdf'],
  ['..\\..\\lease', '-..-lease.pdf'],
  ['Acme Inc.', 'Acme Inc.pdf'],
  ['Lease.PDF', 'Lease.PDF'],
  ['con', 'con_.pdf'],
  ['...', 'Document.pdf'],
  ['Bill\u202Eexe', 'Billexe.pdf'],
])('the document name %j becomes %j', (documentName, expected) => {
  expect(buildFileName(documentName, 'pdf')).toBe(expected);
});

test('a long name is truncated between characters to fit 255 bytes', () => {
  expect(buildFileName('🧾'.repeat(80), 'pdf')).toBe(`${'🧾'.repeat(40)}.pdf`);
});
