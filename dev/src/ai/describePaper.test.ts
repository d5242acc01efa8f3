import { expect, it } from 'vitest';
import { describePaper } from './describePaper';

it.each([
  ['Northgate Paper INVOICE\nInvoice #: 7741', 'Northgate Paper invoice 7741', 'AP'],
  ['INVOICE\nPine Plumbing\nInvoice No. INV-24-0042', 'Pine Plumbing invoice INV-24-0042', 'AP'],
  ['Harbor Savings\nBank Statement\nMay 31, 2026', 'Harbor Savings statement May 31, 2026', 'Bank'],
  ['', null, null],
])('describes %j as %s in %s', (text, name, folderName) => {
  expect(describePaper(text)).toEqual({ name, folderName });
});
