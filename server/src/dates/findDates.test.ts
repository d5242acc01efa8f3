import { describe, expect, test } from 'vitest';
import { findDates } from './findDates';

function listCandidates(text: string, field: string) {
  return findDates(text)
    .filter((date) => date.field === field)
    .flatMap((date) => date.candidates);
}

describe('formats', () => {
  test.each([
    '03/20/2026',
    '20/03/2026',
    '20.03.26',
    '3-20-26',
    '2026-03-20',
    '2026/3/20',
    '2026-03-20T23:30:00Z',
    'March 20, 2026',
    'March 20 , 2026',
    'Mar. 20th 2026',
    '20 MAR 26',
    '20-Mar-2026',
    '20MAR2026',
    '20th of March, 2026',
    '20 mars 2026',
    '20. März 2026',
    '20 de marzo de 2026',
    'Page 1 March 20, 2026',
    'Invoice 12 dated 20 March 2026',
    '20/03/26 12:46:33 PM',
  ])('"%s" is March 20, 2026', (text) => {
    expect(listCandidates(text, 'paperDate')).toEqual(['2026-03-20']);
  });

  test('an ambiguous date has both candidates', () => {
    expect(listCandidates('03/06/26', 'paperDate')).toEqual(['2026-03-06', '2026-06-03']);
  });

  test('an equal day and month have one candidate', () => {
    expect(listCandidates('04/04/2026', 'paperDate')).toEqual(['2026-04-04']);
  });

  test('an ISO date is not reordered', () => {
    expect(listCandidates('2026-03-06', 'paperDate')).toEqual(['2026-03-06']);
  });

  test.each([
    '2026-20-03',
    '02/30/2026',
    'INV-12-03-24',
    'INV/2023/03/0008',
    '10.1.20.5',
    'Tel 1300-88-6555',
    'March 2026',
    'Due within 30 days',
    '12 boxes 24',
    '2 MAY 12.50',
  ])('"%s" is not a date', (text) => {
    expect(findDates(text)).toEqual([]);
  });
});

describe('labels', () => {
  test.each([
    'Due date: 04/19/2026',
    'Due Date:\n04/19/2026',
    'TOTAL AMOUNT DUE ON April 19, 2026',
    'Please pay $120.00 by 04/19/2026',
    'Date d’échéance 19/04/2026',
    'Invoice date 03/20/2026 Due 04/19/2026',
    'Invoice Date Amount Due Due Date\n03/20/2026 $50.00 04/19/2026',
  ])('%j has a due date', (text) => {
    expect(listCandidates(text, 'dueDate')).toEqual(['2026-04-19']);
  });

  test.each([
    'Expiration date: 03/20/2027',
    'Valid through March 20, 2027',
    'Policy period: 03/20/2026 to 03/20/2027',
    'Valid 03/20/2026-03/20/2027',
    'POLICY EFF POLICY EXP\nGeneral liability\nGL-4471 03/20/2026 03/20/2027',
  ])('%j has an expiry date', (text) => {
    expect(listCandidates(text, 'expiryDate')).toEqual(['2027-03-20']);
  });

  test.each([
    'Date of birth: 03/20/1980',
    'OMB approval expires 03/20/2027',
    'This applies to goods sold after March 19, 2003.',
    'Billing period 02/20/2026 - 03/19/2026',
  ])('"%s" is not offered', (text) => {
    expect(findDates(text)).toEqual([]);
  });

  test('a labeled paper date takes precedence over an earlier unlabeled date', () => {
    const text = 'Your call of 02/17/2026\nInvoice date: 03/20/2026';
    expect(listCandidates(text, 'paperDate')).toEqual(['2026-03-20']);
  });

  test('a repeated due date is offered once', () => {
    const text = 'Due 04/19/2026\nPay by April 19, 2026';
    expect(listCandidates(text, 'dueDate')).toEqual(['2026-04-19']);
  });
});
