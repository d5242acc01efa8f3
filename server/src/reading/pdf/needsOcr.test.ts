import { expect, test } from 'vitest';
import { needsOcr } from './needsOcr';

const BODY_TEXT = 'Payment is due within thirty days. '.repeat(30);
const TEXT_ONLY = { objectCount: 1, imageCoverage: 0, pathSegmentCount: 0 };

test.each([
  ['a scan', '', { imageCoverage: 1 }],
  ['a scan with a stamp', 'Received by fax, page 1', { imageCoverage: 1 }],
  ['a report with a pasted receipt', BODY_TEXT, { imageCoverage: 0.3 }],
  ['outlined text with a page number', 'Page 1', { pathSegmentCount: 20_000 }],
  ['a font without a Unicode mapping', '\u0001\u0002\uE001 \uFFFD'.repeat(200), {}],
])('%s needs OCR', (_description, text, graphics) => {
  expect(needsOcr(text, { ...TEXT_ONLY, ...graphics })).toBe(true);
});

test.each([
  ['an empty page', '', { objectCount: 0 }],
  ['a short note with a logo', 'Thank you', { imageCoverage: 0.03 }],
  ['a scan with its own text layer', BODY_TEXT, { imageCoverage: 1 }],
  ['a form with typed blanks', `Name ${'_'.repeat(80)}`, {}],
])('%s does not need OCR', (_description, text, graphics) => {
  expect(needsOcr(text, { ...TEXT_ONLY, ...graphics })).toBe(false);
});
