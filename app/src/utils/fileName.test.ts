import { expect, test } from 'vitest';
import { buildFileName } from './fileName';

test('keeps accents, CJK and emoji', () => {
  expect(buildFileName('Żółć 請求書 🧾', 'pdf')).toBe('Żółć 請求書 🧾.pdf');
});

test('replaces path separators and reserved characters', () => {
  expect(buildFileName('../Q1\\Q2 10:30', 'pdf')).toBe('-Q1-Q2 10-30.pdf');
});

test('uses a fallback for a name of only dots', () => {
  expect(buildFileName('..', 'pdf')).toBe('Paper.pdf');
});

test('truncates a long name between code points', () => {
  expect(buildFileName('🧾'.repeat(80), 'pdf')).toBe(`${'🧾'.repeat(60)}.pdf`);
});
